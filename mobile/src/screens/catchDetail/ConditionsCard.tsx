import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ColorSwatch } from '@/components/artwork/ColorSwatch';
import { LureThumbnail } from '@/components/artwork/LureThumbnail';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useLure } from '@/hooks/useCatalog';
import { useLogCatch } from '@/hooks/useLogCatch';
import type { CatchRecord } from '@/types/records';

import { WeatherReadings } from './WeatherReadings';

function LureRow({ record }: { record: CatchRecord }): ReactElement {
  const { lureId, color, technique } = record;
  const navigation = useNavigation();
  const { editCatch } = useLogCatch();
  const lure = useLure(lureId);
  const description = [color, technique].filter(Boolean).join(' · ');
  if (!lure) {
    return (
      <ListRow
        icon="hook"
        label="Add the lure"
        description={description || 'Track what they’re biting'}
        onPress={() => editCatch(record.id)}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={lure.name}
      accessibilityHint={description}
      onPress={() => navigation.navigate('LureDetail', { lureId })}
      className="flex-row items-center gap-3 active:opacity-70"
    >
      <LureThumbnail lureId={lureId} color={color} width={88} height={54} />
      <View className="flex-1">
        <AppText variant="subheading">{lure.name}</AppText>
        {description !== '' && (
          <View className="flex-row items-center gap-1.5">
            <ColorSwatch lureId={lureId} color={color} size={14} />
            <AppText variant="caption" color="muted" className="flex-1">
              {description}
            </AppText>
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}

export function ConditionsCard({ record }: { record: CatchRecord }): ReactElement {
  return (
    <Card className="gap-3 p-3">
      <LureRow record={record} />
      <View className="h-px bg-border" />
      <WeatherReadings record={record} />
    </Card>
  );
}
