import { memo, type ReactElement } from 'react';

import type { Plan } from '@/types/api';

import { AdjustmentsCard } from './AdjustmentsCard';
import { LockedProgressionCard } from './LockedProgressionCard';
import { PivotCard } from './PivotCard';
import { PlanHeading } from './PlanHeading';
import { PlanNotices } from './PlanNotices';
import { PrimaryCard } from './PrimaryCard';
import { ProgressionCard } from './ProgressionCard';
import { TargetsCard } from './TargetsCard';

/** A ready plan's cards, for a parent that spaces its children. */
export const PlanOutput = memo(function PlanOutput({ plan }: { plan: Plan }): ReactElement {
  const sunrise = plan.progression[0]?.startTime;
  const sunset = plan.progression.at(-1)?.endTime;
  return (
    <>
      <PlanHeading plan={plan} />
      <PlanNotices notices={plan.notices} tone="warning" />
      {plan.primary && <PrimaryCard plan={plan} card={plan.primary} />}
      <PlanNotices notices={plan.notices} tone="info" />
      {plan.pivot && <PivotCard plan={plan} card={plan.pivot} />}
      <AdjustmentsCard adjustments={plan.adjustments} />
      <TargetsCard targets={plan.targetDetails} summary={plan.conditions?.summary} />
      {sunrise && sunset ? (
        <ProgressionCard plan={plan} daylight={{ sunrise, sunset }} />
      ) : (
        <LockedProgressionCard plan={plan} />
      )}
    </>
  );
});
