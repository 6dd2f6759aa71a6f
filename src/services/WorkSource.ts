import type { WorkFile } from '../lib/import/importWork';

export interface FetchOptions {
  /** fraction is null if the server does not state the size. */
  onProgress?(fraction: number | null): void;
  signal?: AbortSignal;
}

export interface WorkSource {
  /** Rejects on a refusal, a timeout or an abort, and with WorkLimitError if the file is too large. */
  fetchWork(workId: string, options?: FetchOptions): Promise<WorkFile>;
}
