import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SeasonDot } from '@/components/SeasonDot';
import { SEASON_LABELS } from '@/constants/labels';
import { SEASONS } from '@/constants/seasons';
import { SEASON_COLORS, SHADOWS } from '@/constants/theme';

const COLUMN_COUNT = 3;
const SEASON_COLUMNS = Array.from({ length: COLUMN_COUNT }, (_, columnIndex) =>
  SEASONS.filter((_season, index) => index % COLUMN_COUNT === columnIndex),
);

function SeasonGrid(): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      {SEASON_COLUMNS.map((seasons) => (
        <View key={seasons.join()} className="gap-1">
          {seasons.map((season) => (
            <View key={season} className="flex-row items-center gap-1">
              <SeasonDot season={season} />
              <AppText variant="caption" allowFontScaling={false}>
                {SEASON_LABELS[season]}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function CollapsedLegend(): ReactElement {
  return (
    <>
      <View className="flex-row gap-0.5 pt-1">
        {SEASONS.slice(1, 4).map((season) => (
          <View
            key={season}
            style={{ backgroundColor: SEASON_COLORS[season] }}
            className="size-2 rounded-full"
          />
        ))}
      </View>
      <AppText variant="caption" weight="semibold" allowFontScaling={false}>
        Key
      </AppText>
    </>
  );
}

/** Starts collapsed on a compact screen; a tap toggles it. */
export function SeasonLegend({ isCompact }: { isCompact: boolean }): ReactElement {
  const [isToggled, setIsToggled] = useState(false);
  const isExpanded = isCompact ? isToggled : !isToggled;
  return (
    <Pressable
      role="button"
      aria-label="Season key"
      aria-expanded={isExpanded}
      onPress={() => setIsToggled(!isToggled)}
      style={SHADOWS.floating}
      className={`min-h-12 justify-center border border-border bg-surface active:opacity-70 ${isExpanded ? 'rounded-control px-2 py-1.5' : 'w-12 items-center gap-0.5 rounded-full'}`}
    >
      {isExpanded ? <SeasonGrid /> : <CollapsedLegend />}
    </Pressable>
  );
}
