import { useState } from 'react';

import { useLatestPlan } from '@/hooks/usePlans';
import { useConfidenceBaits } from '@/hooks/usePreferences';
import type { WaterConditions } from '@/types/api';

export interface PlanOptions {
  useConfidence: boolean;
  waterConditions: WaterConditions;
  setUseConfidence: (useConfidence: boolean) => void;
  setWaterConditions: (waterConditions: WaterConditions) => void;
}

/** `useConfidence` starts as in the latest plan. Water readings apply only to their own `date`. */
export function usePlanOptions(date: string): PlanOptions {
  const hasConfidenceBaits = useConfidenceBaits().length > 0;
  const latestPlan = useLatestPlan().data;
  const [chosenUseConfidence, setUseConfidence] = useState<boolean>();
  const [conditionsByDate, setConditionsByDate] = useState<Record<string, WaterConditions>>({});
  return {
    useConfidence:
      hasConfidenceBaits && (chosenUseConfidence ?? latestPlan?.useConfidence ?? false),
    waterConditions: conditionsByDate[date] ?? {},
    setUseConfidence,
    setWaterConditions: (conditions) =>
      setConditionsByDate({ ...conditionsByDate, [date]: conditions }),
  };
}
