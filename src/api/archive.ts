import type { AxiosInstance } from 'axios';
import type { Work } from '../lib/catalogue/types';
import type { WorkFile } from '../lib/import/importWork';
import type { FetchOptions } from '../services/WorkSource';
import { hasHttpStatus, requestFile } from './workSourceRequest';

const IDLE_TIMEOUT_MS = 20_000;
const NOT_FOUND_STATUS = 404;
const TEXT_LINK_PATTERN = /href="[^"]*?(?:(\d{6})\/)?(files\/\d+_(?:ruby|txt)\w*\.zip)"/;
const CARD_PATH_PATTERN = /(\d+)\/[^/]*$/;

/** The result stays on the card's host, whatever host the link names. */
function findTextUrl(cardHtml: string, cardUrl: string): string {
  const link = TEXT_LINK_PATTERN.exec(cardHtml);
  if (!link) {
    throw new Error(`${cardUrl} has no link to a text zip`);
  }
  const [, linkedPersonId, filePath] = link;
  return cardUrl.replace(
    CARD_PATH_PATTERN,
    (_path, personId: string) => `${linkedPersonId ?? personId}/${filePath}`,
  );
}

/** A work's URL changes when it is corrected; its card page then has the current one. */
export async function fetchArchiveWork(
  httpClient: AxiosInstance,
  { fileUrl, cardUrl }: Work,
  options: FetchOptions,
): Promise<WorkFile> {
  const requestZip = (url: string) =>
    requestFile(httpClient, url, {
      ...options,
      responseType: 'arraybuffer',
      idleTimeoutMs: IDLE_TIMEOUT_MS,
    });

  const zip = await requestZip(fileUrl).catch(async error => {
    if (!hasHttpStatus(error, NOT_FOUND_STATUS)) {
      throw error;
    }
    const cardHtml = await requestFile(httpClient, cardUrl, {
      signal: options.signal,
      responseType: 'text',
      idleTimeoutMs: IDLE_TIMEOUT_MS,
    });
    return requestZip(findTextUrl(cardHtml, cardUrl));
  });
  return { format: 'archiveZip', bytes: new Uint8Array(zip) };
}
