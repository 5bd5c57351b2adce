import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LureArtwork } from '@/components/artwork/LureArtwork';
import { Icon } from '@/components/Icon';
import { useLure } from '@/hooks/useCatalog';

import type { Pattern } from './findPattern';

export function PatternCard({ pattern }: { pattern: Pattern }): ReactNode {
  const lure = useLure(pattern.lureId);
  if (!lure) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-navy p-4">
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-1">
          <Icon name="bulb" size={14} color="on-navy-highlight" />
          <AppText variant="overline" color="on-navy-highlight">
            Your pattern
          </AppText>
        </View>
        <AppText variant="subheading" color="on-action">
          {lure.name} is your top bait.
        </AppText>
        <AppText variant="label" weight="regular" color="on-action">
          {pattern.findings.join('\n')}
        </AppText>
      </View>
      <View className="size-24 -rotate-12 items-center justify-center rounded-full bg-on-action">
        <LureArtwork lureId={lure.id} width={88} />
      </View>
    </View>
  );
}
