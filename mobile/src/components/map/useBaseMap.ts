import { useIsOnline } from '@/hooks/useIsOnline';
import { type BaseMap, useBaseMapStore } from '@/stores/baseMapStore';

/** Returns the selected base map, or the bundled one while there is no connection. */
export function useBaseMap(): BaseMap {
  const selectedBaseMap = useBaseMapStore((state) => state.selectedBaseMap);
  return useIsOnline() ? selectedBaseMap : 'bundled';
}
