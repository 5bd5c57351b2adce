import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ColorSwatch } from '@/components/artwork/ColorSwatch';
import { Card } from '@/components/Card';
import { HorizontalRadioGroup } from '@/components/HorizontalRadioGroup';
import { LureHero } from '@/components/lures/LureHero';
import type { Lure } from '@/types/api';
import { findLureColor } from '@/utils/lureSearch';

import { describeColorUse } from './lureLabels';

interface LureOverviewCardProps {
  lure: Lure;
  initialColorName?: string;
}

/** The lure's illustration and summary, with swatches that preview each of its colors. */
export function LureOverviewCard({
  lure,
  initialColorName = '',
}: LureOverviewCardProps): ReactElement {
  const [colorName, setColorName] = useState(initialColorName);
  const color = findLureColor(lure, colorName) ?? lure.colors[0];
  return (
    <Card className="overflow-hidden">
      <LureHero lureId={lure.id} color={color?.name} />
      <HorizontalRadioGroup label="Colors" contentContainerClassName="px-3 pt-3">
        {lure.colors.map(({ name }) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={name === color?.name}
            onPress={() => setColorName(name)}
            className={`size-12 items-center justify-center rounded-full border-2 active:opacity-70 ${name === color?.name ? 'border-accent' : 'border-surface'}`}
          >
            <ColorSwatch lureId={lure.id} color={name} size={36} />
          </Pressable>
        ))}
      </HorizontalRadioGroup>
      <View className="gap-3 px-4 pb-4 pt-2">
        {color && (
          <View className="border-b border-border pb-3">
            <AppText weight="semibold">{color.name}</AppText>
            <AppText variant="caption" color="muted">
              {describeColorUse(color)}
            </AppText>
          </View>
        )}
        <AppText>{lure.summary}</AppText>
      </View>
    </Card>
  );
}
