import type { AxiosInstance } from 'axios';
import type { Work } from '../lib/catalogue/types';
import type { WorkSource } from '../services/WorkSource';
import { fetchArchiveWork } from './archive';
import { createLibraryFetcher } from './nationalLibrary';

interface WorkSourceOptions {
  httpClient: AxiosInstance;
  getWork(workId: string): Work | undefined;
}

export function createWorkSource({ httpClient, getWork }: WorkSourceOptions): WorkSource {
  const fetchLibraryWork = createLibraryFetcher(httpClient);
  return {
    async fetchWork(workId, options = {}) {
      const work = getWork(workId);
      if (!work) {
        throw new Error(`workId "${workId}" is not in the catalogue`);
      }
      return work.source === 'library'
        ? fetchLibraryWork(work, options)
        : fetchArchiveWork(httpClient, work, options);
    },
  };
}
