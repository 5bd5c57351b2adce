import type { ReactElement, ReactNode } from 'react';
import { Controller, useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { SectionCard } from '@/components/SectionCard';
import { TextField } from '@/components/TextField';
import { CLARITY_LABELS, DEPTH_TYPE_LABELS, STRUCTURE_LABELS } from '@/constants/labels';
import { listOptions, type Option } from '@/utils/options';

import type { LakeFormValues } from './lakeForm';
import { SpotsField } from './SpotsField';

interface OptionalChoiceFieldProps {
  name: 'clarity' | 'depthType';
  label: string;
  options: Option<string>[];
}

/** A second tap on the selected chip clears it. */
function OptionalChoiceField({ name, label, options }: OptionalChoiceFieldProps): ReactElement {
  const { field } = useController<LakeFormValues, typeof name>({ name });
  return (
    <View className="gap-1.5">
      <AppText variant="overline" color="muted">
        {label}
      </AppText>
      <ChipGroup
        label={label}
        options={options}
        value={field.value ?? undefined}
        onChange={(value) => field.onChange(value === field.value ? null : value)}
      />
    </View>
  );
}

function StructureChips(): ReactNode {
  const { field } = useController<LakeFormValues, 'structureTags'>({ name: 'structureTags' });
  return listOptions(STRUCTURE_LABELS).map(({ value, label }) => {
    const isSelected = field.value.includes(value);
    const otherTags = field.value.filter((tag) => tag !== value);
    return (
      <Chip
        key={value}
        role="checkbox"
        label={label}
        isSelected={isSelected}
        onPress={() => field.onChange(isSelected ? otherTags : [...otherTags, value])}
        className="grow"
      />
    );
  });
}

export function CustomizationFields(): ReactElement {
  const { control } = useFormContext<LakeFormValues>();
  return (
    <>
      <SectionCard icon="water" title="Water" subtitle="Tunes the colors and depths in your plans">
        <OptionalChoiceField
          name="clarity"
          label="Usual clarity"
          options={listOptions(CLARITY_LABELS)}
        />
        <OptionalChoiceField
          name="depthType"
          label="Depth"
          options={listOptions(DEPTH_TYPE_LABELS)}
        />
      </SectionCard>
      <SectionCard icon="leaf" title="Structure" subtitle="Plans target only what your lake has">
        <View className="flex-row flex-wrap gap-1.5">
          <StructureChips />
        </View>
      </SectionCard>
      <SpotsField />
      <SectionCard icon="document-text" title="Notes">
        <Controller
          control={control}
          name="notes"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Notes"
              isLabelHidden
              multiline
              placeholder="Ramps, hazards, what works here"
              value={field.value}
              onChangeText={field.onChange}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      </SectionCard>
    </>
  );
}
