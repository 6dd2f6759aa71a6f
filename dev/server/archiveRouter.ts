import { setTimeout as delay } from 'node:timers/promises';
import { Router, type Response } from 'express';
import { readLocalFile } from './archiveFiles';

interface ArchiveRouterOptions {
  /** Holds cards/{person}/files/{stem}/{stem}.txt, zips/{stem}.zip or both. */
  textDirectory?: string;
  isUpstreamEnabled: boolean;
}

const HOSTS = ['www.aozora.gr.jp', 'lab.ndl.go.jp'];
const CARD_URL_PATTERN = /\/cards\/\d+\/card(\d+)\.html$/;
/** Under the staleUrl fault, only a zip with this suffix exists. */
const REVISED_ZIP_SUFFIX = '_ruby_0.zip';
const UPSTREAM_TIMEOUT_MS = 15_000;
const SLOW_PART_COUNT = 20;
const SLOW_PART_DELAY_MS = 200;

/** Returns the body, or the HTTP status of the failure. */
async function fetchUpstream(url: string): Promise<Uint8Array | number> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(UPSTREAM_TIMEOUT_MS) });
    return response.ok ? new Uint8Array(await response.arrayBuffer()) : response.status;
  } catch {
    return 502;
  }
}

async function sendSlowly(response: Response, body: Uint8Array): Promise<void> {
  const partLength = Math.ceil(body.length / SLOW_PART_COUNT);
  response.set('Content-Length', String(body.length));
  for (let start = 0; start < body.length && !response.destroyed; start += partLength) {
    response.write(body.subarray(start, start + partLength));
    await delay(SLOW_PART_DELAY_MS);
  }
  response.end();
}

async function sendBody(response: Response, body: Uint8Array, fault?: string): Promise<void> {
  const middle = Math.floor(body.length / 2);
  response.set({ 'Content-Type': 'application/octet-stream', 'Cache-Control': 'no-store' });
  if (fault === 'slow') {
    await sendSlowly(response, body);
  } else if (fault === 'truncated') {
    response.end(body.subarray(0, middle));
  } else if (fault === 'corrupt') {
    response.end(Uint8Array.from(body).fill(0, middle, middle + 16));
  } else {
    response.end(body);
  }
}

/**
 * Stands in for the archive and the national library: GET /HOST/PATH serves https://HOST/PATH.
 * The x-download-fault header selects a failure.
 */
export function createArchiveRouter({
  textDirectory,
  isUpstreamEnabled,
}: ArchiveRouterOptions): Router {
  const router = Router();
  router.get('/:host/*path', async (request, response, next) => {
    if (!HOSTS.includes(request.path.split('/')[1])) {
      next();
      return;
    }
    const url = `https:/${request.path}`;
    const fault = request.get('x-download-fault');
    const cardWorkId = CARD_URL_PATTERN.exec(url)?.[1];
    const isStale =
      fault === 'staleUrl' && url.endsWith('.zip') && !url.endsWith(REVISED_ZIP_SUFFIX);
    if (fault === 'timeout') {
      // The request stays open until the client gives up.
    } else if (fault === 'refused') {
      response.sendStatus(403);
    } else if (fault === 'notFound' || isStale) {
      response.sendStatus(404);
    } else if (fault === 'staleUrl' && cardWorkId) {
      response.send(`<a href="./files/${cardWorkId}${REVISED_ZIP_SUFFIX}">テキストファイル</a>`);
    } else {
      const body =
        readLocalFile(url, textDirectory) ?? (isUpstreamEnabled ? await fetchUpstream(url) : 404);
      if (typeof body === 'number') {
        response.sendStatus(body);
      } else {
        await sendBody(response, body, fault);
      }
    }
  });
  return router;
}
