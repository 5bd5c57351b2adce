import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LureThumbnail } from '@/components/artwork/LureThumbnail';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useUnits } from '@/hooks/usePreferences';
import type { Lure } from '@/types/api';
import { formatCount } from '@/utils/counts';
import { findMatchedText } from '@/utils/lureSearch';

import { formatLureDepth } from './lureLabels';
import { useConfidenceMark } from './useConfidenceMark';

export function LureRow({ lure, query }: { lure: Lure; query: string }): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const isNarrow = useIsNarrow();
  const { isMarked, color, toggleMark } = useConfidenceMark(lure.id);
  const summary = `${formatCount(lure.retrieves.length, 'retrieve')} · ${formatLureDepth(lure, units)}`;
  const matchedText = findMatchedText(lure, query);
  return (
    <Card className="mx-4 mb-2 flex-row items-center">
      <Pressable
        role="button"
        aria-label={lure.name}
        accessibilityHint={summary}
        onPress={() => navigation.navigate('LureDetail', { lureId: lure.id })}
        className="flex-1 flex-row items-center gap-3 py-2 pl-2 active:opacity-70"
      >
        <LureThumbnail lureId={lure.id} color={color} width={isNarrow ? 76 : 104} height={60} />
        <View className="flex-1">
          <AppText variant="subheading">{lure.name}</AppText>
          <AppText variant="caption" color="muted">
            {matchedText === lure.name ? summary : `Matches “${matchedText}”`}
          </AppText>
        </View>
      </Pressable>
      <Pressable
        role="checkbox"
        aria-label={`Confidence bait: ${lure.name}`}
        aria-checked={isMarked}
        onPress={toggleMark}
        className="w-12 items-center justify-center self-stretch active:opacity-70"
      >
        <Icon
          name={isMarked ? 'star' : 'star-outline'}
          size={24}
          color={isMarked ? 'highlight' : 'icon'}
        />
      </Pressable>
    </Card>
  );
}
