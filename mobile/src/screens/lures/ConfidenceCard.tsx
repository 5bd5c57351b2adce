import { type ReactElement, useState } from 'react';

import { ColorSwatch } from '@/components/artwork/ColorSwatch';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { OptionSheet, type SheetOption } from '@/components/OptionSheet';
import { SelectField } from '@/components/SelectField';
import { ToggleRow } from '@/components/ToggleRow';
import type { Lure } from '@/types/api';

import { describeColorUse } from './lureLabels';
import { useConfidenceMark } from './useConfidenceMark';

const ANY_COLOR_LABEL = 'Let the plan choose';
const SWATCH_SIZE = 28;

export function ConfidenceCard({ lure }: { lure: Lure }): ReactElement {
  const { isMarked, color, toggleMark, setColor } = useConfidenceMark(lure.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options: SheetOption<string | undefined>[] = [
    {
      value: undefined,
      label: ANY_COLOR_LABEL,
      leading: <Icon name="color-palette-outline" size={SWATCH_SIZE} color="accent" />,
    },
    ...lure.colors.map((lureColor) => ({
      value: lureColor.name,
      label: lureColor.name,
      description: describeColorUse(lureColor),
      leading: <ColorSwatch lureId={lure.id} color={lureColor.name} size={SWATCH_SIZE} />,
    })),
  ];
  return (
    <Card className="gap-2 px-4 py-3">
      <ToggleRow
        label="Confidence bait"
        description="Plans can be built around it"
        value={isMarked}
        onChange={toggleMark}
      />
      {isMarked && (
        <SelectField
          label="Go-to color"
          value={color ?? ANY_COLOR_LABEL}
          leading={options.find((option) => option.value === color)?.leading}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <OptionSheet
        isVisible={isSheetVisible}
        title="Go-to color"
        options={options}
        value={color}
        onChange={setColor}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}
