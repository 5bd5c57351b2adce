import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { MAX_CUSTOM_SPOT_COUNT } from '@/constants/limits';
import type { CustomSpot } from '@/types/api';
import { DEFAULT_MAP_CENTER } from '@/utils/geo';

import type { LakeFormValues } from './lakeForm';
import { SpotSheet } from './SpotSheet';

export function SpotsField(): ReactElement {
  const { field } = useController<LakeFormValues, 'customSpots'>({ name: 'customSpots' });
  const { value: spots, onChange } = field;
  const lakeCenter = useWatch<LakeFormValues, 'center'>({ name: 'center' });
  // An index equal to the number of spots adds one.
  const [editedIndex, setEditedIndex] = useState<number>();

  function replaceSpot(index: number, replacements: CustomSpot[]): void {
    onChange([...spots.slice(0, index), ...replacements, ...spots.slice(index + 1)]);
  }

  return (
    <SectionCard icon="flag" title="Spots" subtitle="Named places, shown on your map">
      {spots.map((spot, index) => (
        <ListRow
          key={index}
          icon="location"
          label={spot.name}
          onPress={() => setEditedIndex(index)}
        />
      ))}
      {spots.length < MAX_CUSTOM_SPOT_COUNT ? (
        <Button
          label="Add spot"
          icon="add"
          variant="secondary"
          size="medium"
          onPress={() => setEditedIndex(spots.length)}
        />
      ) : (
        <InlineMessage
          tone="info"
          message={`A lake holds up to ${MAX_CUSTOM_SPOT_COUNT} spots. Remove one to add another.`}
        />
      )}
      {editedIndex !== undefined && (
        <SpotSheet
          spot={spots[editedIndex]}
          otherSpots={spots.filter((_, index) => index !== editedIndex)}
          lakeCenter={lakeCenter ?? DEFAULT_MAP_CENTER}
          onSave={(spot) => replaceSpot(editedIndex, [spot])}
          onRemove={() => replaceSpot(editedIndex, [])}
          onHidden={() => setEditedIndex(undefined)}
        />
      )}
    </SectionCard>
  );
}
