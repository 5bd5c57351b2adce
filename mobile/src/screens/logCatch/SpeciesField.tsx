import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { TextField } from '@/components/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { CatchFormValues } from '@/types/catchDraft';
import { listOptions, type Option } from '@/utils/options';
import { BASS_SPECIES_LABELS, isBass } from '@/utils/species';

const OTHER_SPECIES = '';
const OPTIONS: Option<string>[] = [
  ...listOptions(BASS_SPECIES_LABELS),
  { value: OTHER_SPECIES, label: 'Other' },
];

export function SpeciesField(): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<CatchFormValues, 'species'>({ name: 'species' });
  // Not derived from the value, or typing "spotted gar" would close the field at "spotted".
  const [isOther, setIsOther] = useState(!isBass(value));
  const isNarrow = useIsNarrow();
  const selectedValue = isOther ? OTHER_SPECIES : value;

  function selectSpecies(species: string): void {
    if (species !== selectedValue) {
      setIsOther(species === OTHER_SPECIES);
      onChange(species);
    }
  }

  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Species" className="flex-row flex-wrap gap-1.5">
        {OPTIONS.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === selectedValue}
            isDense
            onPress={() => selectSpecies(option.value)}
            className={isNarrow ? 'grow basis-2/5' : 'grow'}
          />
        ))}
      </View>
      {isOther && (
        <TextField
          ref={ref}
          label="Species name"
          isLabelHidden
          placeholder="Crappie, pike, walleye…"
          icon="fish"
          value={value}
          onChangeText={onChange}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          errorMessage={fieldState.error?.message}
        />
      )}
    </View>
  );
}
