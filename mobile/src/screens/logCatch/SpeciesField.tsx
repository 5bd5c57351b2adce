import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { TextField } from '@/components/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';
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
  return (
    <View className="gap-2">
      <ChipGroup
        label="Species"
        options={OPTIONS}
        value={isOther ? OTHER_SPECIES : value}
        onChange={(species) => {
          if (!isOther || species !== OTHER_SPECIES) {
            setIsOther(species === OTHER_SPECIES);
            onChange(species);
          }
        }}
      />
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
