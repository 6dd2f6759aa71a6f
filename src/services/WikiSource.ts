export interface WikiSummary {
  title: string;
  isDisambiguation: boolean;
  description: string | null;
  /** Plain text; empty for a page without an introduction. */
  extract: string;
  pageUrl: string;
}

export interface WikiSource {
  /** Resolves with null if no article has exactly that title, and rejects on any other failure. */
  fetchSummary(title: string): Promise<WikiSummary | null>;
}
