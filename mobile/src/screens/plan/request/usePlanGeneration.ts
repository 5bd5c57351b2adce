import { useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { FREE_PLAN_COUNT } from '@/constants/limits';
import { useAccount, useAccountMutation, useAccountSnapshot } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsPro, useUser } from '@/hooks/useUser';
import { ConnectionError, hasErrorCode } from '@/services/errors';
import { generatePlan } from '@/stores/planActions';
import type { Plan } from '@/types/api';
import type { LakeRecord } from '@/types/records';
import { getLakeCenter } from '@/utils/geo';
import { getSunTimes } from '@/utils/sunTimes';

import type { PlanOptions } from './usePlanOptions';

export type GenerationFailure = 'connection' | 'weather' | 'unknown';

export interface PlanGeneration {
  /** Undefined for a Pro user, whose plans are not counted. */
  remainingCreditCount: number | undefined;
  isPending: boolean;
  failure: GenerationFailure | undefined;
  requestPlan: () => void;
}

interface PlanGenerationInput {
  lake: LakeRecord;
  date: string;
  options: PlanOptions;
  onReady: () => void;
}

function classifyFailure(
  error: Error | null,
  plan: Plan | undefined,
): GenerationFailure | undefined {
  // ExpiredSignInNotice reports a refused token, and clears once it is replaced.
  if (error && !hasErrorCode(error, 'unauthorized')) {
    return error instanceof ConnectionError ? 'connection' : 'unknown';
  }
  if (plan?.status === 'failed') {
    return plan.failureCode === 'weather_unavailable' ? 'weather' : 'unknown';
  }
  return undefined;
}

export function usePlanGeneration({
  lake,
  date,
  options,
  onReady,
}: PlanGenerationInput): PlanGeneration {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const { planCreditsUsed } = useUser();
  const account = useAccount();
  const lastSyncedAtMs = useAccountSnapshot((snapshot) => snapshot.lastSyncedAtMs);
  const [syncedAtFailureMs, setSyncedAtFailureMs] = useState(lastSyncedAtMs);
  const mutation = useAccountMutation(generatePlan);
  const remainingCreditCount = isPro ? undefined : FREE_PLAN_COUNT - planCreditsUsed;

  function handleResponse(plan: Plan): void {
    if (plan.status === 'ready') {
      void notificationAsync(NotificationFeedbackType.Success);
      AccessibilityInfo.announceForAccessibility('Your plan is ready');
      onReady();
    }
  }

  function handleError(error: Error): void {
    setSyncedAtFailureMs(account.snapshot.getState().lastSyncedAtMs);
    const isLakeLocked =
      hasErrorCode(error, 'pro_required') ||
      (hasErrorCode(error, 'not_found') && lake.syncErrorCode === 'lake_limit');
    if (isLakeLocked || hasErrorCode(error, 'plan_limit')) {
      mutation.reset();
      navigation.navigate('Paywall', { benefit: isLakeLocked ? 'lakes' : 'plans' });
    }
  }

  function requestPlan(): void {
    if (remainingCreditCount === 0) {
      navigation.navigate('Paywall', { benefit: 'plans' });
      return;
    }
    if (!isOnline) {
      void notificationAsync(NotificationFeedbackType.Warning);
      return;
    }
    const { useConfidence, waterConditions } = options;
    const sunTimes = getSunTimes(getLakeCenter(lake), date, lake.timeZone);
    mutation.mutate(
      { lakeId: lake.id, date, sunTimes, useConfidence, waterConditions },
      { onSuccess: handleResponse, onError: handleError },
    );
  }

  const lastFailure =
    mutation.variables?.date === date ? classifyFailure(mutation.error, mutation.data) : undefined;
  const hasReconnected = lastFailure === 'connection' && lastSyncedAtMs !== syncedAtFailureMs;
  const currentFailure = hasReconnected ? undefined : lastFailure;
  return {
    remainingCreditCount,
    isPending: mutation.isPending,
    failure: isOnline ? currentFailure : 'connection',
    requestPlan,
  };
}
