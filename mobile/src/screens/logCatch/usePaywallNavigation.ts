import { useNavigation } from '@react-navigation/native';

import { useAccount } from '@/hooks/useAccount';
import { useDeferredAction } from '@/hooks/useDeferredAction';
import { setDraftState } from '@/stores/catchDraft/catchDraftStore';

interface PaywallNavigation {
  openPaywall: () => void;
  onSheetHidden: () => void;
}

/** Hides the sheet, which would cover the Paywall, and shows it again when the Paywall closes. */
export function usePaywallNavigation(): PaywallNavigation {
  const account = useAccount();
  const navigation = useNavigation();
  const { deferAction, runDeferredAction } = useDeferredAction();

  function navigateToPaywall(): void {
    navigation.navigate('Paywall', { benefit: 'actionCamera' });
    const removeListener = navigation.addListener('state', () => {
      if (!navigation.getState()?.routes.some(({ name }) => name === 'Paywall')) {
        removeListener();
        setDraftState(account, { phase: 'visible' });
      }
    });
  }

  return {
    openPaywall() {
      deferAction(navigateToPaywall);
      setDraftState(account, { phase: 'hidden' });
    },
    onSheetHidden: runDeferredAction,
  };
}
