import { useMemo } from 'react';

import { useLure, useLures } from '@/hooks/useCatalog';
import type { LurePalette } from '@/types/api';
import { findLureColor } from '@/utils/lureSearch';

/** Looks up `colorName` in the lure's own colors, then in those of the rest of the catalog. */
export function useLurePalette(
  lureId: string,
  colorName: string | undefined,
): LurePalette | undefined {
  const lure = useLure(lureId);
  const lures = useLures();
  return useMemo(() => {
    if (!colorName) {
      return undefined;
    }
    const colors = [...(lure?.colors ?? []), ...lures.flatMap((otherLure) => otherLure.colors)];
    return findLureColor({ colors }, colorName)?.palette;
  }, [lure, lures, colorName]);
}
