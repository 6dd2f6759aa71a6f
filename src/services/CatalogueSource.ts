import type { Catalogue } from '../lib/catalogue/types';

export interface CatalogueSource {
  /** Loads the catalogue on the first call and returns the same object afterwards. */
  getCatalogue(): Catalogue;
}
