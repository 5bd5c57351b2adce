import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useUnits } from '@/hooks/usePreferences';
import type { WeatherSnapshot } from '@/types/api';
import {
  formatPressureValue,
  formatTemperature,
  formatWindSpeed,
  UNIT_SYMBOLS,
} from '@/utils/units';
import { getCompassPoint, PRESSURE_TREND_ICONS, PRESSURE_TREND_LABELS } from '@/utils/weather';

interface TileProps {
  icon: IconName;
  label: string;
  value: string;
  caption: string;
}

function Tile({ icon, label, value, caption }: TileProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View
      accessible
      className={`grow rounded-control bg-inset py-2 ${isNarrow ? 'px-2' : 'px-2.5'}`}
    >
      <View className="flex-row items-center gap-1">
        {!isNarrow && <Icon name={icon} size={13} color="accent" />}
        <AppText variant="overline" color="muted">
          {label}
        </AppText>
      </View>
      <AppText variant={isNarrow ? 'subheading' : 'heading'}>{value}</AppText>
      <AppText variant="caption" color="muted">
        {caption}
      </AppText>
    </View>
  );
}

export function WeatherTiles({ weather }: { weather: WeatherSnapshot }): ReactElement {
  const units = useUnits();
  const { estimatedWaterTempC, pressureTrend } = weather;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {estimatedWaterTempC !== undefined && (
        <Tile
          icon="thermometer"
          label="Water"
          value={formatTemperature(estimatedWaterTempC, units)}
          caption="Estimated"
        />
      )}
      <Tile
        icon="navigate"
        label="Wind"
        value={formatWindSpeed(weather.windSpeedMs, units)}
        caption={`From ${getCompassPoint(weather.windDirDeg)}`}
      />
      <Tile
        icon={PRESSURE_TREND_ICONS[pressureTrend]}
        label="Pressure"
        value={formatPressureValue(weather.pressureHpa, units)}
        caption={`${UNIT_SYMBOLS[units].pressure}, ${PRESSURE_TREND_LABELS[pressureTrend].toLowerCase()}`}
      />
    </View>
  );
}
