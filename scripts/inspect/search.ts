import { createBundledCatalogueSource } from '../../src/api/bundledCatalogue';

const LISTED_WORK_COUNT = 20;

const catalogueSource = createBundledCatalogueSource();

export function handleRequest({ query }: { query: string }) {
  if (typeof query !== 'string') {
    throw new Error(`query must be a string; received ${JSON.stringify(query)}`);
  }
  const { workIds } = catalogueSource.getCatalogue().searchWorks(query);
  return { totalCount: workIds.length, workIds: workIds.slice(0, LISTED_WORK_COUNT) };
}
