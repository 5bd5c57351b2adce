import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { useTheme } from '@/hooks/useTheme';
import type { CatchFilter } from '@/types/catchFilter';
import { formatInteger } from '@/utils/counts';

export interface Bar {
  label: string;
  count: number;
  /** Selects the catches that the bar counts. */
  filter: CatchFilter;
  leading?: ReactNode;
  fillColor?: string;
}

interface BarButtonProps {
  bar: Bar;
  className: string;
  children: ReactNode;
}

/** Opens a bar's catches. */
export function BarButton({ bar, className, children }: BarButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${bar.label}: ${bar.count} fish`}
      disabled={bar.count === 0}
      onPress={() => navigation.navigate('CatchList', { title: bar.label, filter: bar.filter })}
      className={`active:opacity-70 ${className}`}
    >
      {children}
    </Pressable>
  );
}

export function BarList({ bars }: { bars: Bar[] }): ReactElement {
  const { colors } = useTheme();
  const maxCount = Math.max(1, ...bars.map(({ count }) => count));
  return (
    <View>
      {bars.map((bar, rank) => (
        <BarButton key={rank} bar={bar} className="min-h-12 flex-row items-center gap-3">
          {bar.leading}
          <View className="flex-1 gap-1 py-1">
            <View className="flex-row gap-2">
              <AppText weight="medium" numberOfLines={1} className="flex-1">
                {bar.label}
              </AppText>
              <AppText weight="semibold">{formatInteger(bar.count)}</AppText>
            </View>
            <ProgressBar
              fraction={bar.count / maxCount}
              fillColor={bar.fillColor ?? (bar.count === maxCount ? colors.accent : colors.wave)}
            />
          </View>
        </BarButton>
      ))}
    </View>
  );
}
