import axios, { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';
import { sampleWorks } from '../../dev/fixtures/sampleCatalogue';
import { createWorkSource } from '../../src/api/workSource';
import type { Work } from '../../src/lib/catalogue/types';
import { WORK_LIMITS, WorkLimitError } from '../../src/lib/document/limits';

const [ARCHIVE_WORK] = sampleWorks;
const LIBRARY_WORK = sampleWorks[sampleWorks.length - 1];

type Reply = { status: number; data?: string } | 'pending';

/** Answers each request with the next reply. A pending request ends only when it is aborted. */
function createSource(replies: Reply[], works: Work[] = sampleWorks) {
  const requests: InternalAxiosRequestConfig[] = [];
  const httpClient = axios.create({
    adapter: config =>
      new Promise((resolve, reject) => {
        const reply = replies[requests.push(config) - 1];
        if (reply === 'pending') {
          config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
          return;
        }
        const response = { data: '', ...reply, statusText: '', headers: {}, config };
        if (reply.status === 200) {
          resolve(response);
        } else {
          reject(new AxiosError(`Status ${reply.status}`, undefined, config, undefined, response));
        }
      }),
  });
  const source = createWorkSource({
    httpClient,
    getWork: id => works.find(work => work.id === id),
  });
  const reportProgress = (loaded: number, total?: number) =>
    requests[0].onDownloadProgress?.({ loaded, total, bytes: 0, lengthComputable: true });
  return { source, requests, reportProgress };
}

/** Starts a download whose request is pending. getErrorAfter tells whether it has failed so far. */
async function startPendingDownload(signal?: AbortSignal) {
  const { source, reportProgress } = createSource(['pending']);
  const onProgress = jest.fn();
  let error: unknown;
  source.fetchWork(ARCHIVE_WORK.id, { onProgress, signal }).catch(cause => (error = cause));
  await jest.advanceTimersByTimeAsync(0);
  const getErrorAfter = async (delayMs: number) => {
    await jest.advanceTimersByTimeAsync(delayMs);
    return error;
  };
  return { onProgress, reportProgress, getErrorAfter };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('progress is a fraction, or null without a stated size', async () => {
  const { onProgress, reportProgress } = await startPendingDownload();
  reportProgress(25, 100);
  reportProgress(50);
  expect(onProgress.mock.calls).toEqual([[0.25], [null]]);
});

test('a download times out only after 20 seconds without data', async () => {
  const { reportProgress, getErrorAfter } = await startPendingDownload();
  await getErrorAfter(19_000);
  reportProgress(1, 100);
  expect(await getErrorAfter(19_000)).toBeUndefined();
  expect(await getErrorAfter(1_000)).toBeInstanceOf(CanceledError);
});

test('an abort ends the request and leaves no timer', async () => {
  const controller = new AbortController();
  const { getErrorAfter } = await startPendingDownload(controller.signal);
  controller.abort();
  expect(await getErrorAfter(0)).toBeInstanceOf(CanceledError);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['stated', 1, WORK_LIMITS.downloadByteCount + 1],
  ['received', WORK_LIMITS.downloadByteCount + 1, undefined],
])('a %s size above the limit ends the download at once', async (_name, loaded, total) => {
  const { reportProgress, getErrorAfter } = await startPendingDownload();
  reportProgress(loaded, total);
  expect(await getErrorAfter(0)).toBeInstanceOf(WorkLimitError);
});

test('a URL without HTTPS is not requested', async () => {
  const work = { ...ARCHIVE_WORK, fileUrl: 'http://archive.invalid/1.zip' };
  const { source, requests } = createSource([], [work]);
  await expect(source.fetchWork(work.id)).rejects.toThrow('HTTPS');
  expect(requests).toEqual([]);
});

test('an id that is not in the catalogue is refused', async () => {
  await expect(createSource([]).source.fetchWork('0')).rejects.toThrow('not in the catalogue');
});

describe('a stale archive URL', () => {
  test.each([
    ['./files/900001_ruby_2.zip', '990001/files/900001_ruby_2.zip'],
    ['../000007/files/900001_txt.zip', '000007/files/900001_txt.zip'],
    ['http://archive.invalid/files/900001_ruby_2.zip', '990001/files/900001_ruby_2.zip'],
  ])('is replaced by the link %s on the card', async (href, path) => {
    const data = `<a href="./files/900001_ttz.zip">ttz</a><a href="${href}">text</a>`;
    const { source, requests } = createSource([
      { status: 404 },
      { status: 200, data },
      { status: 200 },
    ]);
    await source.fetchWork(ARCHIVE_WORK.id);
    expect(requests.map(request => request.url)).toEqual([
      ARCHIVE_WORK.fileUrl,
      ARCHIVE_WORK.cardUrl,
      `https://www.aozora.gr.jp/cards/${path}`,
    ]);
  });

  test('fails if the card has no text link', async () => {
    const { source } = createSource([{ status: 404 }, { status: 200, data: '<html>' }]);
    await expect(source.fetchWork(ARCHIVE_WORK.id)).rejects.toThrow('no link');
  });

  test('is not assumed after a status other than 404', async () => {
    await expect(createSource([{ status: 503 }]).source.fetchWork(ARCHIVE_WORK.id)).rejects.toThrow(
      '503',
    );
  });
});

describe('the national library', () => {
  test('is asked again a second after a 403', async () => {
    const { source, requests } = createSource([{ status: 403 }, { status: 200, data: '{}' }]);
    const file = source.fetchWork(LIBRARY_WORK.id);
    await jest.advanceTimersByTimeAsync(999);
    expect(requests).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(await file).toEqual({ format: 'libraryOcr', json: '{}' });
  });

  test('is given three attempts', async () => {
    const { source, requests } = createSource(Array(4).fill({ status: 403 }));
    await Promise.all([
      expect(source.fetchWork(LIBRARY_WORK.id)).rejects.toThrow('403'),
      jest.runAllTimersAsync(),
    ]);
    expect(requests).toHaveLength(3);
  });

  test('gets one request a second from simultaneous downloads', async () => {
    const { source, requests } = createSource(Array(3).fill({ status: 200 }));
    [1, 2, 3].forEach(() => source.fetchWork(LIBRARY_WORK.id));
    await jest.advanceTimersByTimeAsync(1_500);
    expect(requests).toHaveLength(2);
  });
});
