// Each work has one integer with a bit per filter value and collection, so that any combination of
// filters is a single AND.
import type { CollectionId, Filters, Work } from './types';
import { estimateMinutes, getEra, getLengthBand } from './workFacts';

export type FilterName = keyof Filters;

/** In display order. A change needs a new snapshot, because the order assigns the bits. */
export const FILTER_VALUES: Filters = {
  category: [
    'fiction',
    'children',
    'poetry',
    'essay',
    'diary',
    'drama',
    'criticism',
    'history',
    'philosophy',
    'society',
    'science',
    'arts',
    'other',
  ],
  orthography: ['modern', 'historical'],
  era: ['premodern', 'meiji', 'taisho', 'showa', 'postwar', 'unknown'],
  length: ['short', 'medium', 'long'],
};

export const FILTER_NAMES: FilterName[] = ['category', 'orthography', 'era', 'length'];

export const EMPTY_FILTERS: Filters = { category: [], orthography: [], era: [], length: [] };

const MAX_QUICK_READ_MINUTES = 10;

const COLLECTION_PREDICATES: Record<CollectionId, (work: Work) => boolean> = {
  mostRead: work => work.popularityRank !== null,
  tenMinutes: work =>
    work.charCount !== null &&
    estimateMinutes(work.charCount) <= MAX_QUICK_READ_MINUTES &&
    work.category !== 'poetry',
  children: work => work.category === 'children',
  poetry: work => work.category === 'poetry',
  library: work => work.source === 'library',
};

const FACET_NAMES = [
  ...FILTER_NAMES.flatMap(name => FILTER_VALUES[name].map(value => `${name}:${value}`)),
  'length:unknown',
  ...Object.keys(COLLECTION_PREDICATES).map(collectionId => `collection:${collectionId}`),
];

function getMask(facetNames: string[]): number {
  return facetNames.reduce((mask, name) => mask | (1 << FACET_NAMES.indexOf(name)), 0);
}

export function getWorkFacets(work: Work): number {
  return getMask([
    `category:${work.category}`,
    `orthography:${work.orthography}`,
    `era:${getEra(work.year) ?? 'unknown'}`,
    `length:${getLengthBand(work.charCount) ?? 'unknown'}`,
    ...Object.entries(COLLECTION_PREDICATES)
      .filter(([, isMember]) => isMember(work))
      .map(([collectionId]) => `collection:${collectionId}`),
  ]);
}

export function getCollectionMask(collectionId: CollectionId): number {
  return getMask([`collection:${collectionId}`]);
}

/** A work passes the filters if its facets have none of the returned bits. */
export function getExclusionMask(filters: Partial<Filters>): number {
  return FILTER_NAMES.reduce((mask, name) => {
    const selectedNames = (filters[name] ?? []).map(value => `${name}:${value}`);
    const groupNames = FACET_NAMES.filter(facetName => facetName.startsWith(`${name}:`));
    return selectedNames.length > 0 ? mask | (getMask(groupNames) & ~getMask(selectedNames)) : mask;
  }, 0);
}
