import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useLureName } from '@/hooks/useLureName';
import type { TechniqueCard } from '@/types/api';

/** Example: `Ripping grass in 4–6 ft`. */
export function formatTechnique({ technique, depth }: TechniqueCard): string {
  return depth ? `${technique} in ${depth}` : technique;
}

export function TechniqueTitle({ card }: { card: TechniqueCard }): ReactElement {
  const lureName = useLureName(card.lureId);
  return (
    <View className="shrink grow">
      <AppText role="heading" variant="title">
        {lureName}
      </AppText>
      <AppText color="muted">{formatTechnique(card)}</AppText>
    </View>
  );
}
