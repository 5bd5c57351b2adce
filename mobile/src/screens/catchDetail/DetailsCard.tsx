import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionCard } from '@/components/SectionCard';
import { STRUCTURE_LABELS } from '@/constants/labels';
import { useUnits } from '@/hooks/usePreferences';
import type { CatchRecord } from '@/types/records';
import { hasPin } from '@/utils/catchPin';
import { getPositionLabel } from '@/utils/positionLabel';
import { getSpeciesLabel } from '@/utils/species';
import { formatDepth, formatTemperature } from '@/utils/units';

/** About one meter, and the precision that chartplotters take. */
const COORDINATE_DIGITS = 5;

interface DetailsCardProps {
  record: CatchRecord;
  lakeName: string | undefined;
}

export function DetailsCard({ record, lakeName }: DetailsCardProps): ReactElement {
  const { depthFt, notes, structureTag, waterTempC } = record;
  const units = useUnits();
  const pin = hasPin(record) ? record : undefined;
  const rows = [
    { label: 'Species', value: getSpeciesLabel(record.species) },
    { label: 'Lake', value: lakeName },
    { label: 'Structure', value: structureTag && STRUCTURE_LABELS[structureTag] },
    { label: 'Depth', value: depthFt !== undefined && formatDepth(depthFt, units) },
    {
      label: 'Water temp',
      value: waterTempC !== undefined && formatTemperature(waterTempC, units),
    },
    {
      label: 'Position',
      value:
        pin && [pin.lat, pin.lng].map((degrees) => degrees.toFixed(COORDINATE_DIGITS)).join(', '),
    },
    { label: 'Pin', value: pin?.positionSource && getPositionLabel(pin, units) },
  ].filter(({ value }) => value);
  return (
    <SectionCard icon="reader" title="Details">
      {notes ? (
        <View className="rounded-control bg-inset p-3">
          <AppText selectable>{notes}</AppText>
        </View>
      ) : null}
      {rows.map(({ label, value }) => (
        <View key={label} className="flex-row gap-4">
          <AppText color="muted">{label}</AppText>
          <AppText selectable weight="semibold" className="flex-1 text-right">
            {value}
          </AppText>
        </View>
      ))}
    </SectionCard>
  );
}
