import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { LureHero } from '@/components/lures/LureHero';
import { useLure } from '@/hooks/useCatalog';
import type { Plan, TechniqueCard } from '@/types/api';

import { EvidenceLink } from './EvidenceLink';
import { TechniqueDetails } from './TechniqueDetails';
import { TechniqueTitle } from './TechniqueTitle';

export function PrimaryCard({ plan, card }: { plan: Plan; card: TechniqueCard }): ReactElement {
  const navigation = useNavigation();
  const lure = useLure(card.lureId);
  return (
    <View
      role="region"
      aria-label="Primary technique"
      className="overflow-hidden rounded-featured border-2 border-action bg-surface"
    >
      <LureHero lureId={card.lureId} color={card.color}>
        <Badge label="PRIMARY" tone="action" />
        {card.isConfidenceBait && <Badge label="Confidence bait" icon="star" tone="surface" />}
      </LureHero>
      <View className="gap-3 px-4 pb-4 pt-3">
        <View className="flex-row items-center gap-2">
          <TechniqueTitle card={card} />
          {lure && (
            <IconButton
              icon="book-outline"
              label="More about this lure"
              variant="inset"
              onPress={() => navigation.navigate('LureDetail', { lureId: lure.id })}
            />
          )}
        </View>
        {card.evidence && (
          <EvidenceLink plan={plan} lureId={card.lureId} evidence={card.evidence} />
        )}
        <TechniqueDetails card={card} />
      </View>
    </View>
  );
}
