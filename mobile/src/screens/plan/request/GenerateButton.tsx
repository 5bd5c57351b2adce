import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ExpiredSignInNotice } from '@/components/ExpiredSignInNotice';
import { InlineMessage } from '@/components/InlineMessage';
import { FREE_PLAN_COUNT } from '@/constants/limits';

import type { PlanGeneration } from './usePlanGeneration';

const FAILURE_CAUSES = { weather: 'The forecast is down.', unknown: 'Something went wrong.' };

/** "Generate plan" with the credit count, under the reason why the last attempt failed. */
export function GenerateButton({ generation }: { generation: PlanGeneration }): ReactElement {
  const { remainingCreditCount, isPending, failure, requestPlan } = generation;
  const creditLabel =
    remainingCreditCount === undefined
      ? undefined
      : `${remainingCreditCount} of ${FREE_PLAN_COUNT} left`;
  return (
    <View className="gap-2">
      <ExpiredSignInNotice />
      {failure === 'connection' && (
        <InlineMessage tone="warning" icon="cloud-offline" message="Plans need a connection" />
      )}
      {failure && failure !== 'connection' && (
        <InlineMessage
          tone="error"
          title="Couldn’t make your plan"
          message={`${FAILURE_CAUSES[failure]} ${creditLabel ? 'No credit used.' : 'Try again soon.'}`}
        />
      )}
      <Button
        label="Generate plan"
        accessibilityLabel={creditLabel && `Generate plan, ${creditLabel}`}
        icon="compass"
        isLoading={isPending}
        trailing={creditLabel && <Badge label={creditLabel} tone="surface" className="ml-auto" />}
        onPress={requestPlan}
      />
    </View>
  );
}
