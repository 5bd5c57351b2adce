import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useUnits } from '@/hooks/usePreferences';
import type { WeatherSnapshot } from '@/types/api';
import { formatTemperature } from '@/utils/units';
import { PRESSURE_TREND_ICONS } from '@/utils/weather';
import { getPressureReading, getWindReading, type Reading } from '@/utils/weatherReadings';

interface WeatherTileProps extends Reading {
  icon: IconName;
}

function WeatherTile({ icon, label, value, detail }: WeatherTileProps): ReactElement {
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
        {detail}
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
        <WeatherTile
          icon="thermometer"
          label="Water"
          value={formatTemperature(estimatedWaterTempC, units)}
          detail="Estimated"
        />
      )}
      <WeatherTile icon="navigate" {...getWindReading(weather, units)} />
      <WeatherTile
        icon={PRESSURE_TREND_ICONS[pressureTrend]}
        {...getPressureReading(weather, units)}
      />
    </View>
  );
}
