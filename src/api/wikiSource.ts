import type { AxiosInstance } from 'axios';
import { CONTACT_ADDRESS } from '../config';
import type { WikiSource, WikiSummary } from '../services/WikiSource';
import { hasHttpStatus } from './workSourceRequest';

const SUMMARY_URL = 'https://ja.wikipedia.org/api/rest_v1/page/summary/';
const TIMEOUT_MS = 10_000;

interface SummaryResponse {
  type: 'standard' | 'disambiguation' | 'no-extract';
  titles: { normalized: string };
  description?: string;
  extract?: string;
  content_urls: { mobile: { page: string } };
}

interface WikiSourceOptions {
  httpClient: AxiosInstance;
  appVersion: string;
}

function parseSummary(response: SummaryResponse): WikiSummary {
  const pageUrl = response.content_urls.mobile.page;
  if (!pageUrl.startsWith('https://')) {
    throw new Error(`pageUrl "${pageUrl}" does not use HTTPS`);
  }
  return {
    title: response.titles.normalized,
    isDisambiguation: response.type === 'disambiguation',
    description: response.description ?? null,
    extract: response.extract?.trim() ?? '',
    pageUrl,
  };
}

export function createWikiSource({ httpClient, appVersion }: WikiSourceOptions): WikiSource {
  const headers = { 'User-Agent': `Fumikura/${appVersion} (${CONTACT_ADDRESS})` };
  return {
    async fetchSummary(title) {
      try {
        const { data } = await httpClient.get<SummaryResponse>(
          SUMMARY_URL + encodeURIComponent(title),
          { headers, timeout: TIMEOUT_MS },
        );
        return parseSummary(data);
      } catch (error) {
        if (hasHttpStatus(error, 404)) {
          return null;
        }
        throw error;
      }
    },
  };
}
