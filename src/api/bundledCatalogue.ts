import { createCatalogue } from '../lib/catalogue/createCatalogue';
import { encodeSnapshot, type CatalogueContents } from '../lib/catalogue/encodeSnapshot';
import { mergeSnapshots, type Snapshot } from '../lib/catalogue/snapshot';
import type { Catalogue } from '../lib/catalogue/types';
import type { CatalogueSource } from '../services/CatalogueSource';

function loadCatalogue(additions?: CatalogueContents): Catalogue {
  // require defers loading to the first use, and keeps the type checker out of the data.
  const snapshot: Snapshot = require('../../assets/catalogue/snapshot.json');
  return createCatalogue(
    additions ? mergeSnapshots(snapshot, encodeSnapshot(additions)) : snapshot,
  );
}

/** The ids of additions must not occur in the bundled snapshot. */
export function createBundledCatalogueSource(additions?: CatalogueContents): CatalogueSource {
  let catalogue: Catalogue | undefined;
  return { getCatalogue: () => (catalogue ??= loadCatalogue(additions)) };
}
