import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ChipGroup';
import { InlineMessage } from '@/components/InlineMessage';
import { SectionCard } from '@/components/SectionCard';
import { useAccountMutation } from '@/hooks/useAccount';
import { useUnits } from '@/hooks/usePreferences';
import { setUnits } from '@/stores/preferenceActions';
import type { Units } from '@/types/api';
import { listOptions } from '@/utils/options';
import { UNIT_SYMBOLS } from '@/utils/units';

const UNIT_OPTIONS = listOptions<Units>({ imperial: 'Imperial', metric: 'Metric' });

export function UnitsSection(): ReactElement {
  const units = useUnits();
  const unitsUpdate = useAccountMutation(setUnits);
  return (
    <SectionCard
      icon="scale"
      title="Units"
      subtitle={Object.values(UNIT_SYMBOLS[units]).join(' · ')}
    >
      <ChipGroup label="Units" options={UNIT_OPTIONS} value={units} onChange={unitsUpdate.mutate} />
      {unitsUpdate.isError && (
        <InlineMessage tone="error" message="Couldn’t change the units. Try again." />
      )}
    </SectionCard>
  );
}
