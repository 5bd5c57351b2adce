import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';

import { showToast } from '@/components/ToastHost';
import { setActiveLake } from '@/stores/lakeActions';
import type { LakeRecord } from '@/types/records';
import { canAddLake, isLakeLocked } from '@/utils/lakeAccess';

import { useAccount } from './useAccount';
import { useLakes } from './useLakes';
import { useIsPro } from './useUser';

interface LakeActions {
  /** Opens the lake form, or the Paywall at the free limit. */
  addLake: () => void;
  /** Makes `lake` active, or opens the Paywall if it is locked. */
  switchLake: (lake: LakeRecord) => void;
  isLocked: (lake: LakeRecord) => boolean;
  openPaywall: () => void;
}

export function useLakeActions(): LakeActions {
  const navigation = useNavigation();
  const account = useAccount();
  const lakes = useLakes();
  const isPro = useIsPro();

  function openPaywall(): void {
    navigation.navigate('Paywall', { benefit: 'lakes' });
  }

  function isLocked(lake: LakeRecord): boolean {
    return isLakeLocked(lake, lakes, isPro);
  }

  function addLake(): void {
    if (canAddLake(lakes, isPro)) {
      navigation.navigate('LakeForm');
    } else {
      navigation.navigate('Paywall', { benefit: 'lakes', nextRoute: 'LakeForm' });
    }
  }

  function switchLake(lake: LakeRecord): void {
    if (isLocked(lake)) {
      openPaywall();
    } else if (!lake.isActive) {
      void selectionAsync();
      setActiveLake(account, lake.id).catch(() =>
        showToast({
          tone: 'error',
          title: 'Couldn’t switch lakes',
          message: 'Free up some space on this phone and try again.',
        }),
      );
    }
  }

  return { addLake, switchLake, isLocked, openPaywall };
}
