import axios, { AxiosError, type AxiosInstance } from 'axios';
import type { Scenario } from '../scenario';

/** Sends each HTTPS request to the dev server, which stands in for the remote hosts. */
export function createPreviewHttpClient({ settings }: Scenario): AxiosInstance {
  const httpClient = axios.create();
  httpClient.interceptors.request.use(config => {
    if (settings.network === 'offline') {
      throw new AxiosError('The scenario sets network to "offline"', AxiosError.ERR_NETWORK);
    }
    config.url = config.url?.replace('https://', `/remote/${settings.archive}/`);
    config.headers.set('x-download-fault', settings.download);
    config.headers.set('x-wikipedia-response', settings.wikipedia);
    // A browser refuses to set this header.
    config.headers.delete('User-Agent');
    return config;
  });
  return httpClient;
}
