import { type ReactElement, useState } from 'react';
import { Controller, useFormContext, useFormState } from 'react-hook-form';
import { Keyboard, Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { Icon } from '@/components/Icon';
import { OptionSheet } from '@/components/OptionSheet';
import { SeasonBadge } from '@/components/SeasonBadge';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { STRUCTURE_LABELS } from '@/constants/labels';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLakes } from '@/hooks/useLakes';
import type { Season } from '@/types/api';
import type { CatchDraft, CatchFormValues } from '@/types/catchDraft';
import type { LakeRecord } from '@/types/records';
import { listLakeOptions } from '@/utils/options';
import { UNIT_SYMBOLS } from '@/utils/units';

import { MeasurementInput } from './MeasurementInput';
import { StructureSheet } from './StructureSheet';
import { TimeField } from './TimeField';

const OPTIONAL_FIELDS = ['waterTemp', 'depth', 'structureTag', 'notes'] as const;
const NO_LAKE_OPTION = { value: '', label: 'Other water' };

interface MoreFieldsProps {
  draft: CatchDraft;
  lake: LakeRecord | undefined;
  season: Season;
  timeZone: string;
}

export function MoreFields({ draft, lake, season, timeZone }: MoreFieldsProps): ReactElement {
  const { values, units } = draft;
  const { control, setValue } = useFormContext<CatchFormValues>();
  const { errors } = useFormState({ control });
  const lakes = useLakes();
  const isNarrow = useIsNarrow();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(OPTIONAL_FIELDS.some((name) => values[name] !== ''));
  const [visiblePicker, setVisiblePicker] = useState<'lake' | 'structure'>();
  if (!isOpen && (errors.caughtAtMs || OPTIONAL_FIELDS.some((name) => errors[name]))) {
    setIsOpen(true);
  }

  function openPicker(picker: 'lake' | 'structure'): void {
    Keyboard.dismiss();
    setVisiblePicker(picker);
  }

  return (
    <View className="gap-3">
      <View className="-my-1 flex-row items-center justify-between gap-2">
        <SeasonBadge season={season} />
        {!isNarrow && (
          <AppText variant="caption" color="muted" className="flex-1">
            {isOnline ? 'Weather is added for you.' : 'Weather is added once you’re online.'}
          </AppText>
        )}
        <Pressable
          role="button"
          aria-label="More"
          aria-expanded={isOpen}
          accessibilityHint="Time, lake, water, structure and notes"
          onPress={() => setIsOpen(!isOpen)}
          className="min-h-12 flex-row items-center gap-1 pl-1 active:opacity-70"
        >
          <AppText weight="semibold" color="accent">
            More
          </AppText>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="accent" />
        </Pressable>
      </View>
      {isOpen && (
        <>
          <TimeField timeZone={timeZone} />
          <SelectField
            label="Lake"
            value={lake?.name ?? NO_LAKE_OPTION.label}
            onPress={() => openPicker('lake')}
          />
          <View className="flex-row items-end gap-2">
            <MeasurementInput
              name="waterTemp"
              label="Water temp"
              unit={UNIT_SYMBOLS[units].temperature}
            />
            <MeasurementInput name="depth" label="Depth" unit={UNIT_SYMBOLS[units].depth} />
          </View>
          {errors.waterTemp?.message && <FieldError message={errors.waterTemp.message} />}
          {errors.depth?.message && <FieldError message={errors.depth.message} />}
          <SelectField
            label="Structure"
            value={values.structureTag ? STRUCTURE_LABELS[values.structureTag] : undefined}
            onPress={() => openPicker('structure')}
          />
          <Controller
            control={control}
            name="notes"
            render={({ field: { ref, value, onChange } }) => (
              <TextField
                ref={ref}
                label="Notes"
                placeholder="What made it bite?"
                multiline
                value={value}
                onChangeText={onChange}
                errorMessage={errors.notes?.message}
              />
            )}
          />
          <OptionSheet
            isVisible={visiblePicker === 'lake'}
            title="Lake"
            options={[...listLakeOptions(lakes), NO_LAKE_OPTION]}
            value={lake?.id ?? ''}
            onChange={(lakeId) => setValue('lakeId', lakeId)}
            onClose={() => setVisiblePicker(undefined)}
          />
          <StructureSheet
            isVisible={visiblePicker === 'structure'}
            value={values.structureTag}
            onChange={(structureTag) => setValue('structureTag', structureTag)}
            onClose={() => setVisiblePicker(undefined)}
          />
        </>
      )}
    </View>
  );
}
