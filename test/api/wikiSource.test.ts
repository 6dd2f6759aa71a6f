import axios from 'axios';
import express from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createWikipediaRouter } from '../../dev/server/wikipediaRouter';
import { createWikiSource } from '../../src/api/wikiSource';
import { CONTACT_ADDRESS } from '../../src/config';

let server: Server;

beforeAll(async () => {
  server = express().use(createWikipediaRouter()).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterAll(() => once(server.close(), 'close'));

function createSource(responseKind: string) {
  const requests: { url?: string; userAgent: unknown }[] = [];
  const httpClient = axios.create({ proxy: false });
  httpClient.interceptors.request.use(config => {
    requests.push({ url: config.url, userAgent: config.headers.get('User-Agent') });
    const { port } = server.address() as AddressInfo;
    config.url = config.url?.replace('https://', `http://127.0.0.1:${port}/`);
    config.headers.set('x-wikipedia-response', responseKind);
    return config;
  });
  return { requests, wikiSource: createWikiSource({ httpClient, appVersion: '1.2' }) };
}

describe('fetchSummary', () => {
  it('returns an article with its link', async () => {
    expect(await createSource('article').wikiSource.fetchSummary('門')).toEqual({
      title: '門',
      isDisambiguation: false,
      description: expect.any(String),
      extract: expect.stringMatching(/^門は/),
      pageUrl: 'https://ja.wikipedia.org/wiki/%E9%96%80',
    });
  });

  it('encodes the title and names the app and its contact', async () => {
    const { requests, wikiSource } = createSource('article');
    await wikiSource.fetchSummary('a/b?c#');
    expect(requests).toEqual([
      {
        url: 'https://ja.wikipedia.org/api/rest_v1/page/summary/a%2Fb%3Fc%23',
        userAgent: `Fumikura/1.2 (${CONTACT_ADDRESS})`,
      },
    ]);
  });

  it('recognizes a disambiguation page', async () => {
    const summary = await createSource('disambiguation').wikiSource.fetchSummary('門');
    expect(summary).toMatchObject({ isDisambiguation: true, description: null });
  });

  it('resolves with null for status 404', async () => {
    expect(await createSource('noArticle').wikiSource.fetchSummary('門')).toBeNull();
  });

  it('rejects for any other status', async () => {
    await expect(createSource('error').wikiSource.fetchSummary('門')).rejects.toThrow('429');
  });

  it('rejects a page that is not a summary, such as a captive portal', async () => {
    const httpClient = axios.create({
      adapter: async config => ({
        data: '<html>',
        status: 200,
        statusText: '',
        headers: {},
        config,
      }),
    });
    const wikiSource = createWikiSource({ httpClient, appVersion: '1.2' });
    await expect(wikiSource.fetchSummary('門')).rejects.toThrow();
  });
});
