import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ColorSwatch } from '@/components/artwork/ColorSwatch';
import { LureThumbnail } from '@/components/artwork/LureThumbnail';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { InlineMessage } from '@/components/InlineMessage';
import { useLureName } from '@/hooks/useCatalog';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Plan, TechniqueCard } from '@/types/api';

import { EvidenceLink } from './EvidenceLink';
import { TechniqueDetails } from './TechniqueDetails';
import { formatTechnique } from './TechniqueTitle';

export function PivotCard({ plan, card }: { plan: Plan; card: TechniqueCard }): ReactElement {
  const lureName = useLureName(card.lureId);
  const isNarrow = useIsNarrow();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card role="region" aria-label="Pivot technique" className="gap-3 p-4">
      <Pressable
        role="button"
        aria-label={`Pivot: ${lureName}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 active:opacity-70"
      >
        <LureThumbnail
          lureId={card.lureId}
          color={card.color}
          width={isNarrow ? 80 : 112}
          height={76}
        />
        <View className="flex-1">
          <View className="flex-row items-center justify-between">
            <AppText variant="overline" color="accent">
              Pivot
            </AppText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
          </View>
          <AppText variant="subheading">{lureName}</AppText>
          <AppText variant="caption" color="muted">
            {formatTechnique(card)}
          </AppText>
          <View className="mt-0.5 flex-row items-center gap-1">
            <ColorSwatch lureId={card.lureId} color={card.color} size={14} />
            <AppText variant="caption" color="muted" className="flex-1">
              {card.color}
            </AppText>
          </View>
        </View>
      </Pressable>
      {plan.switchAdvice !== undefined && (
        <InlineMessage tone="warning" icon="swap-horizontal" message={plan.switchAdvice} />
      )}
      {isExpanded && (
        <>
          {card.evidence && (
            <EvidenceLink plan={plan} lureId={card.lureId} evidence={card.evidence} />
          )}
          <TechniqueDetails card={card} />
        </>
      )}
    </Card>
  );
}
