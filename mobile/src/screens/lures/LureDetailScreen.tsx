import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RetrieveDiagram } from '@/components/artwork/RetrieveDiagram';
import { EmptyState } from '@/components/EmptyState';
import { TackleTable } from '@/components/lures/TackleTable';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionCard } from '@/components/SectionCard';
import { useLure } from '@/hooks/useCatalog';
import { useUnits } from '@/hooks/usePreferences';
import type { RootScreenProps } from '@/navigation/routes';
import { formatCount } from '@/utils/counts';

import { ConfidenceCard } from './ConfidenceCard';
import { CATEGORY_LABELS, formatLureDepth, selectTackle } from './lureLabels';
import { LureOverviewCard } from './LureOverviewCard';
import { useConfidenceMark } from './useConfidenceMark';

export function LureDetailScreen({
  navigation,
  route,
}: RootScreenProps<'LureDetail'>): ReactElement {
  const units = useUnits();
  const lure = useLure(route.params.lureId);
  const confidenceColor = useConfidenceMark(route.params.lureId).color;
  if (!lure) {
    return (
      <View className="flex-1 bg-background">
        <ScreenHeader hasBackButton title="Lure" />
        <EmptyState
          icon="hook"
          title="Lure not found"
          hint="It isn’t in the library."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </View>
    );
  }
  const { trailers, gear } = selectTackle(lure, units);
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader
        hasBackButton
        title={lure.name}
        subtitle={`${CATEGORY_LABELS[lure.category]} · ${formatLureDepth(lure, units)}`}
      />
      <ScreenScrollView>
        <LureOverviewCard key={confidenceColor} lure={lure} initialColorName={confidenceColor} />
        <ConfidenceCard lure={lure} />
        <SectionCard
          icon="pulse"
          title={formatCount(lure.retrieves.length, 'retrieve')}
          subtitle="Circles mark the pauses"
        >
          {lure.retrieves.map((retrieve) => (
            <View key={retrieve.id} className="gap-2 border-t border-border pt-3">
              <AppText role="heading" variant="subheading">
                {retrieve.name}
              </AppText>
              <RetrieveDiagram retrieve={retrieve} />
              <AppText>{retrieve.description}</AppText>
            </View>
          ))}
        </SectionCard>
        <SectionCard icon="hook" title="Gear" subtitle="A good all-around setup">
          <TackleTable rows={[{ label: 'Trailers', value: trailers.join('\n') }]} gear={gear} />
        </SectionCard>
      </ScreenScrollView>
    </View>
  );
}
