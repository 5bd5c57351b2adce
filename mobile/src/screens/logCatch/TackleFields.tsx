import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { ColorSwatch } from '@/components/artwork/ColorSwatch';
import { LureThumbnail } from '@/components/artwork/LureThumbnail';
import { IconTile } from '@/components/IconTile';
import { SelectField } from '@/components/SelectField';
import type { CatchPrefill } from '@/database/catchPrefill';
import { useLure } from '@/hooks/useCatalog';
import type { Plan } from '@/types/api';
import type { CatchFormValues } from '@/types/catchDraft';

import { LurePickerSheet } from './LurePickerSheet';
import { SuggestionSheet } from './SuggestionSheet';

type Picker = 'lure' | 'color' | 'technique';

interface TackleFieldsProps {
  prefilledLureId: string | undefined;
  /** The plan for the catch's lake and day. */
  plan: Plan | undefined;
}

export function TackleFields({ prefilledLureId, plan }: TackleFieldsProps): ReactElement {
  const { control, setValue } = useFormContext<CatchFormValues>();
  const [lureId, color, technique] = useWatch({ control, name: ['lureId', 'color', 'technique'] });
  const lure = useLure(lureId);
  const [visiblePicker, setVisiblePicker] = useState<Picker>();
  const isPrefilled = lure !== undefined && lureId === prefilledLureId;

  function openPicker(picker: Picker): void {
    Keyboard.dismiss();
    setVisiblePicker(picker);
  }

  function closePicker(): void {
    Keyboard.dismiss();
    setVisiblePicker(undefined);
  }

  function changeTackle(tackle: CatchPrefill): void {
    if (tackle.lureId !== lureId) {
      setValue('lureId', tackle.lureId);
      setValue('color', tackle.color);
      setValue('technique', tackle.technique);
    }
  }

  return (
    <View className="gap-2">
      <SelectField
        label="Lure"
        value={lure?.name}
        leading={
          lure ? (
            <LureThumbnail lureId={lureId} color={color} width={80} isOnTint={isPrefilled} />
          ) : (
            <View className="py-1">
              <IconTile icon="hook" />
            </View>
          )
        }
        source={isPrefilled ? { label: 'Last catch', icon: 'repeat' } : undefined}
        onPress={() => openPicker('lure')}
      />
      <View className="flex-row flex-wrap gap-2">
        <SelectField
          label="Color"
          value={color || undefined}
          leading={<ColorSwatch lureId={lureId} color={color} size={18} />}
          onPress={() => openPicker('color')}
          className="min-w-40 flex-1"
        />
        <SelectField
          label="Technique"
          value={technique || undefined}
          onPress={() => openPicker('technique')}
          className="min-w-40 flex-1"
        />
      </View>
      <LurePickerSheet
        isVisible={visiblePicker === 'lure'}
        lureId={lureId}
        plan={plan}
        onChange={changeTackle}
        onClose={closePicker}
      />
      <SuggestionSheet
        isVisible={visiblePicker === 'color'}
        title="Color"
        suggestions={lure?.colors.map(({ name }) => name) ?? []}
        renderLeading={(name) => <ColorSwatch lureId={lureId} color={name} size={28} />}
        value={color}
        onChange={(value) => setValue('color', value)}
        onClose={closePicker}
      />
      <SuggestionSheet
        isVisible={visiblePicker === 'technique'}
        title="Technique"
        suggestions={lure?.techniques ?? []}
        value={technique}
        onChange={(value) => setValue('technique', value)}
        onClose={closePicker}
      />
    </View>
  );
}
