import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTileset } from '@/components/map/useTileset';
import { SectionCard } from '@/components/SectionCard';
import { WeatherAttribution } from '@/components/weather/WeatherAttribution';
import { useActiveLake } from '@/hooks/useLakes';
import { useCurrentWeather } from '@/hooks/useWeather';

function Credit({ subject, source }: { subject: string; source: string }): ReactElement {
  return (
    <View>
      <AppText variant="label">{subject}</AppText>
      <AppText variant="caption" color="muted">
        {source}
      </AppText>
    </View>
  );
}

export function CreditsSection(): ReactElement {
  const tileset = useTileset().data;
  const { weather } = useCurrentWeather(useActiveLake());
  return (
    <SectionCard icon="information-circle" title="Data credits">
      {tileset && <Credit subject="Offline map" source={tileset.attribution} />}
      <Credit subject="State outlines" source="US Census Bureau" />
      <Credit
        subject="Time zones"
        source="Timezone Boundary Builder, © OpenStreetMap contributors (ODbL)"
      />
      {weather && (
        <View className="items-start">
          <AppText variant="label">Weather</AppText>
          <WeatherAttribution attribution={weather.attribution} />
        </View>
      )}
    </SectionCard>
  );
}
