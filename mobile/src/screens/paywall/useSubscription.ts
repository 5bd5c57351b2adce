import { useAccountMutation } from '@/hooks/useAccount';
import { ApiError, ConnectionError } from '@/services/errors';
import { purchaseOffer, restorePurchases } from '@/stores/billingActions';
import type { ErrorCode } from '@/types/api';

const RECEIPT_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_receipt: 'We couldn’t verify that purchase.',
  receipt_expired: 'That subscription has ended. Subscribe to get Pro again.',
  unauthorized: 'If you were charged, tap Restore purchases once you’re signed in.',
  receipt_in_use: 'That subscription belongs to another Laydown account. Sign in with its email.',
};

interface Subscription {
  isPurchasing: boolean;
  isRestoring: boolean;
  /** The outcome of the last attempt, when it did not lead to Pro. */
  outcome?: { tone: 'info' | 'error'; message: string };
  startPurchase: (offerId: string) => void;
  startRestore: () => void;
}

function describeBillingError(error: Error): string {
  if (error instanceof ConnectionError) {
    return 'Needs a connection. If you were charged, tap Restore purchases once you’re online.';
  }
  const receiptMessage = error instanceof ApiError ? RECEIPT_MESSAGES[error.code] : undefined;
  return receiptMessage ?? 'That didn’t go through. Try again.';
}

export function useSubscription(): Subscription {
  const purchase = useAccountMutation(purchaseOffer);
  const restore = useAccountMutation(restorePurchases);

  function getOutcome(): Subscription['outcome'] {
    const error = purchase.error ?? restore.error;
    if (error) {
      return { tone: 'error', message: describeBillingError(error) };
    }
    if (purchase.data === 'cancelled') {
      return { tone: 'info', message: 'Purchase canceled. You weren’t charged.' };
    }
    if (restore.data === false) {
      return { tone: 'info', message: 'We found no subscription to restore.' };
    }
    return undefined;
  }

  return {
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    outcome: getOutcome(),
    startPurchase(offerId) {
      restore.reset();
      purchase.mutate(offerId);
    },
    startRestore() {
      purchase.reset();
      restore.mutate();
    },
  };
}
