import { useServices } from './useServices';

export function useCatalogue() {
  return useServices().catalogueSource.getCatalogue();
}
