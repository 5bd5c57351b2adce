import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useLureName } from '@/hooks/useCatalog';
import type { TechniqueCard } from '@/types/api';

/** Adds a word joiner and a no-break space, so that `4–6 ft` wraps as one word. */
function preventLineBreaks(range: string): string {
  return range.replace('–', '–\u2060').replace(' ', '\u00A0');
}

/** Example: `Ripping grass in 4–6 ft`. */
export function formatTechnique({ technique, depth }: TechniqueCard): string {
  return depth ? `${technique} in ${preventLineBreaks(depth)}` : technique;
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
