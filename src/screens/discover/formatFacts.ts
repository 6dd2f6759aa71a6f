import type { Author } from '../../lib/catalogue/types';

/** Joins the facts that are known. */
export function joinFacts(facts: (string | number | null | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function formatAuthorFacts({ name, nameKana, born, died }: Author): string {
  const hasDates = born !== null || died !== null;
  return joinFacts([nameKana !== name && nameKana, hasDates && `${born ?? '?'}–${died ?? '?'}`]);
}
