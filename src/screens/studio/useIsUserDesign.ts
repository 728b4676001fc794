import { useDesign } from '../../hooks/useDesign';

/** False for a catalog design and for a new design that was never saved. */
export function useIsUserDesign(designId: string): boolean {
  return useDesign(designId)?.isCatalog === false;
}
