/**
 * Shares a resource that has one on/off switch. Each call of the returned function acquires a
 * reference and returns its idempotent release function.
 */
export function createReferenceCounter(enable: () => void, disable: () => void): () => () => void {
  const references = new Set<symbol>();
  return () => {
    const reference = Symbol('reference');
    references.add(reference);
    if (references.size === 1) {
      enable();
    }
    return () => {
      if (references.delete(reference) && references.size === 0) {
        disable();
      }
    };
  };
}
