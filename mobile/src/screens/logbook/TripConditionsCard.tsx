import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionCard } from '@/components/SectionCard';
import { ReadingTile } from '@/components/weather/ReadingTile';
import { WeatherAttribution } from '@/components/weather/WeatherAttribution';
import { WeatherIcon } from '@/components/weather/WeatherIcon';
import { useUnits } from '@/hooks/usePreferences';
import type { Units, WeatherSnapshot } from '@/types/api';
import type { CatchRecord } from '@/types/records';
import { hasPin } from '@/utils/catchPin';
import { formatTemperature, formatWindSpeed } from '@/utils/units';
import { describeSky } from '@/utils/weather';
import { getPressureReading, getWindReading, type Reading } from '@/utils/weatherReadings';

import { formatRange } from './tripSummary';

/** The angler's own readings replace the estimate. */
function listWaterReading(records: CatchRecord[], units: Units): Reading[] {
  const measuredTempsC = records.flatMap(({ waterTempC }) => waterTempC ?? []);
  const isMeasured = measuredTempsC.length > 0;
  const tempsC = isMeasured
    ? measuredTempsC
    : records.flatMap(({ weather }) => weather?.estimatedWaterTempC ?? []);
  if (tempsC.length === 0) {
    return [];
  }
  const value = formatRange(tempsC, (tempC) => formatTemperature(tempC, units));
  return [{ label: 'Water', value, detail: isMeasured ? 'Your reading' : 'Estimated' }];
}

function listWeatherReadings(
  snapshots: WeatherSnapshot[],
  midTrip: WeatherSnapshot,
  units: Units,
): Reading[] {
  const airTempsC = snapshots.map(({ airTempC }) => airTempC);
  const windSpeedsMs = snapshots.map(({ windSpeedMs }) => windSpeedMs);
  return [
    {
      label: 'Air',
      value: formatRange(airTempsC, (tempC) => formatTemperature(tempC, units)),
      detail: describeSky(midTrip),
    },
    {
      ...getWindReading(midTrip, units),
      value: formatRange(windSpeedsMs, (speedMs) => formatWindSpeed(speedMs, units)),
    },
    getPressureReading(midTrip, units),
  ];
}

interface TripConditionsCardProps {
  records: CatchRecord[];
  subtitle: string;
}

export function TripConditionsCard({ records, subtitle }: TripConditionsCardProps): ReactElement {
  const units = useUnits();
  const snapshots = records.flatMap(({ weather }) => weather ?? []);
  const midTrip = snapshots[Math.floor(snapshots.length / 2)];
  const readings = [
    ...listWaterReading(records, units),
    ...(midTrip ? listWeatherReadings(snapshots, midTrip, units) : []),
  ];
  return (
    <SectionCard
      icon="thermometer-outline"
      title="Conditions"
      subtitle={subtitle}
      trailing={
        midTrip && <WeatherIcon weather={midTrip} position={records.find(hasPin)} size={40} />
      }
    >
      {readings.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {readings.map((reading) => (
            <ReadingTile
              key={reading.label}
              reading={reading}
              className="grow basis-2/5 rounded-control bg-inset px-3 py-2"
            />
          ))}
        </View>
      )}
      {midTrip ? (
        <WeatherAttribution attribution={midTrip.attribution} />
      ) : (
        <AppText color="muted">Weather fills in after these catches sync.</AppText>
      )}
    </SectionCard>
  );
}
