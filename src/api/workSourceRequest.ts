import { isAxiosError, type AxiosInstance } from 'axios';
import { throwIfAborted } from '../lib/async/task';
import { assertWithinLimit, WORK_LIMITS } from '../lib/document/limits';
import type { FetchOptions } from '../services/WorkSource';

interface ResponseBodies {
  arraybuffer: ArrayBuffer;
  text: string;
}

interface RequestOptions<ResponseType> extends FetchOptions {
  responseType: ResponseType;
  /** How long the server may send nothing. A slow download that advances never times out. */
  idleTimeoutMs: number;
}

export function hasHttpStatus(error: unknown, status: number): boolean {
  return isAxiosError(error) && error.response?.status === status;
}

/** Downloads url over HTTPS, and stops as soon as the size limit is exceeded. */
export async function requestFile<ResponseType extends keyof ResponseBodies>(
  httpClient: AxiosInstance,
  url: string,
  { responseType, idleTimeoutMs, onProgress, signal }: RequestOptions<ResponseType>,
): Promise<ResponseBodies[ResponseType]> {
  if (!url.startsWith('https://')) {
    throw new Error(`url "${url}" does not use HTTPS`);
  }
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let idleTimer = setTimeout(abortRequest, idleTimeoutMs);
  let byteCount = 0;
  // axios throttles progress events, so one can arrive after the response.
  let isSettled = false;
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await httpClient.get<ResponseBodies[ResponseType]>(url, {
      responseType,
      signal: controller.signal,
      onDownloadProgress: ({ loaded, total }) => {
        if (isSettled) {
          return;
        }
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortRequest, idleTimeoutMs);
        byteCount = Math.max(loaded, total ?? 0);
        if (byteCount > WORK_LIMITS.downloadByteCount) {
          abortRequest();
        }
        onProgress?.(total ? Math.min(loaded / total, 1) : null);
      },
    });
    return response.data;
  } finally {
    isSettled = true;
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortRequest);
    assertWithinLimit('downloadByteCount', byteCount);
  }
}
