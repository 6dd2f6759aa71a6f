/** Joins the facts that are known into one caption. */
export function joinFacts(facts: (string | number | null | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
