import { Router, type Response } from 'express';
import { CONTACT_ADDRESS } from '../../src/config';

const HOST = 'ja.wikipedia.org';
const UPSTREAM_TIMEOUT_MS = 8_000;

function createSummary(title: string, fields: Record<string, string>) {
  return {
    titles: { normalized: title },
    content_urls: { mobile: { page: `https://${HOST}/wiki/${encodeURIComponent(title)}` } },
    ...fields,
  };
}

async function forwardRequest(path: string, response: Response): Promise<void> {
  try {
    const upstream = await fetch(`https:/${path}`, {
      headers: { 'User-Agent': `Fumikura/dev (${CONTACT_ADDRESS})` },
      signal: AbortSignal.timeout(UPSTREAM_TIMEOUT_MS),
    });
    response.status(upstream.status).json(await upstream.json());
  } catch {
    response.sendStatus(502);
  }
}

/**
 * Stands in for Japanese Wikipedia's summary endpoint.
 * The x-wikipedia-response header selects the answer; only "live" contacts the real host.
 */
export function createWikipediaRouter(): Router {
  const router = Router();
  router.get(`/${HOST}/api/rest_v1/page/summary/:title`, async (request, response) => {
    const { title } = request.params;
    response.set('Cache-Control', 'no-store');
    switch (request.get('x-wikipedia-response')) {
      case 'live':
        await forwardRequest(request.path, response);
        break;
      case 'disambiguation':
        response.json(
          createSummary(title, {
            type: 'disambiguation',
            extract: `${title}には、語としての意味のほか、同じ名前の地名や作品がある。`,
          }),
        );
        break;
      case 'noArticle':
        response.status(404).json({ type: 'not_found' });
        break;
      case 'error':
        response.status(429).set('Retry-After', '1').json({ type: 'too_many_requests' });
        break;
      default:
        response.json(
          createSummary(title, {
            type: 'standard',
            description: '開発用の見本記事',
            extract: `${title}は、この見本記事の見出し語である。実際のアプリでは、日本語版ウィキペディアの同じ名前の記事から、冒頭の数文がここに表示される。`,
          }),
        );
    }
  });
  return router;
}
