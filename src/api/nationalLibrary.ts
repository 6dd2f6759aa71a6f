import type { AxiosInstance } from 'axios';
import type { Work } from '../lib/catalogue/types';
import type { WorkFile } from '../lib/import/importWork';
import type { FetchOptions } from '../services/WorkSource';
import { hasHttpStatus, requestFile } from './workSourceRequest';

/** The service assembles a whole book before it sends the first byte. */
const IDLE_TIMEOUT_MS = 60_000;
const REQUEST_INTERVAL_MS = 1_000;
/** The service also answers 403 when its own upstream times out. */
const RETRYABLE_STATUS = 403;
const MAX_ATTEMPT_COUNT = 3;

/** Returns a function that fetches a book's OCR, with at most one request a second in all. */
export function createLibraryFetcher(httpClient: AxiosInstance) {
  let nextSlot = Promise.resolve();

  function waitForRequestSlot(): Promise<void> {
    const slot = nextSlot;
    nextSlot = slot.then(() => new Promise(resolve => setTimeout(resolve, REQUEST_INTERVAL_MS)));
    return slot;
  }

  return async function fetchLibraryWork(work: Work, options: FetchOptions): Promise<WorkFile> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      await waitForRequestSlot();
      try {
        const json = await requestFile(httpClient, work.fileUrl, {
          ...options,
          responseType: 'text',
          idleTimeoutMs: IDLE_TIMEOUT_MS,
        });
        return { format: 'libraryOcr', json };
      } catch (error) {
        if (attemptCount === MAX_ATTEMPT_COUNT || !hasHttpStatus(error, RETRYABLE_STATUS)) {
          throw error;
        }
      }
    }
  };
}
