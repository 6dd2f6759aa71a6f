/** A stored work is missing, damaged or in another format version; it must be downloaded again. */
export class CorruptWorkError extends Error {
  override name = 'CorruptWorkError';
}
