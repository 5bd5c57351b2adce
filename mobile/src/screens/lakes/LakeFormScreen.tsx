import { type ReactElement, useState } from 'react';

import { useLakeActions } from '@/hooks/useLakeActions';
import { useLake } from '@/hooks/useLakes';
import type { RootScreenProps } from '@/navigation/routes';

import { LakeEditor } from './LakeEditor';
import { LockedLakeView } from './LockedLakeView';

export function LakeFormScreen({ navigation, route }: RootScreenProps<'LakeForm'>): ReactElement {
  const storedLake = useLake(route.params?.lakeId);
  const [initialLake] = useState(storedLake);
  // A lake that is deleted, here or on another device, stays on screen until the angler leaves.
  const lake = storedLake ?? initialLake;
  const { isLocked } = useLakeActions();
  // A subscription that expires during an edit must not discard what was typed.
  const [wasLocked] = useState(lake !== undefined && isLocked(lake));

  function returnToLakes(): void {
    navigation.popTo('Tabs', { screen: 'Lakes' });
  }

  return lake && wasLocked && isLocked(lake) ? (
    <LockedLakeView lake={lake} onDeleted={returnToLakes} />
  ) : (
    <LakeEditor lake={lake} onDone={returnToLakes} />
  );
}
