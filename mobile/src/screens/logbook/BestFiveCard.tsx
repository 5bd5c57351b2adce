import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FishArtwork } from '@/components/artwork/FishArtwork';
import { Card } from '@/components/Card';
import { WeightText } from '@/components/catches/WeightText';
import { Icon } from '@/components/Icon';
import { useUnits } from '@/hooks/usePreferences';
import type { CatchRecord } from '@/types/records';
import { BEST_FIVE_COUNT, sumWeightLb, type Weighed } from '@/utils/bestFive';
import { getSpeciesLabel } from '@/utils/species';
import { formatWeight, getWeightParts } from '@/utils/units';

/** The screen's margins, the card's padding and the gaps between slots. */
const HORIZONTAL_INSET = 72;
const MAX_FISH_WIDTH = 72;
/** A narrower slot puts pounds and ounces on separate lines. */
const MIN_SINGLE_LINE_WIDTH = 62;
/** The share of a slot that a weightless fish would fill; the heaviest fills nearly all of it. */
const MIN_FISH_SCALE = 0.55;
const FISH_SCALE_RANGE = 0.4;

interface FishSlotProps {
  record: Weighed<CatchRecord>;
  rank: number;
  heaviestLb: number;
}

function FishSlot({ record, rank, heaviestLb }: FishSlotProps): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const { width, fontScale } = useWindowDimensions();
  const { id, species, weightLb } = record;
  const slotWidth = (width - HORIZONTAL_INSET) / BEST_FIVE_COUNT;
  const fishScale = MIN_FISH_SCALE + (FISH_SCALE_RANGE * weightLb) / heaviestLb;
  const separator = slotWidth / fontScale < MIN_SINGLE_LINE_WIDTH ? '\n' : ' ';
  return (
    <Pressable
      role="button"
      aria-label={`Number ${rank}: ${getSpeciesLabel(species)}, ${formatWeight(weightLb, units)}`}
      onPress={() => navigation.navigate('CatchDetail', { catchId: id })}
      className={`flex-1 items-center rounded-control pb-2 pt-1 active:opacity-70 ${rank === 1 ? 'bg-warning-fill' : 'bg-tint'}`}
    >
      <View className="h-9 justify-center">
        <FishArtwork species={species} width={Math.min(slotWidth, MAX_FISH_WIDTH) * fishScale} />
      </View>
      <AppText variant="caption" weight="semibold" className="text-center tracking-[-0.3px]">
        {getWeightParts(weightLb, units)
          .map(({ value, unit }) => `${value}\u00A0${unit}`)
          .join(separator)}
      </AppText>
    </Pressable>
  );
}

function EmptySlot(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center rounded-control border border-dashed border-field-border">
      <Icon name="fish-outline" size={22} color="field-border" />
    </View>
  );
}

interface BestFiveCardProps {
  title: string;
  /** One to five bass, heaviest first. */
  records: Weighed<CatchRecord>[];
  footnote?: string;
}

export function BestFiveCard({ title, records, footnote }: BestFiveCardProps): ReactElement {
  const units = useUnits();
  const heaviestLb = records[0]?.weightLb ?? 0;
  return (
    <Card role="region" aria-label="Best five" className="gap-2 p-[11px]">
      <View className="flex-row items-center gap-2 px-1 pt-1">
        <View className="flex-1">
          <AppText role="heading" variant="overline" color="muted">
            {title}
          </AppText>
          <WeightText weightLb={sumWeightLb(records)} units={units} variant="display" />
        </View>
        <View className="size-12 items-center justify-center rounded-control bg-warning-fill">
          <Icon name="trophy" size={24} color="highlight" />
        </View>
      </View>
      <View className="flex-row gap-1">
        {Array.from({ length: BEST_FIVE_COUNT }, (_, index) =>
          records[index] ? (
            <FishSlot
              key={index}
              record={records[index]}
              rank={index + 1}
              heaviestLb={heaviestLb}
            />
          ) : (
            <EmptySlot key={index} />
          ),
        )}
      </View>
      {footnote !== undefined && (
        <AppText variant="caption" color="muted" className="px-1">
          {footnote}
        </AppText>
      )}
    </Card>
  );
}
