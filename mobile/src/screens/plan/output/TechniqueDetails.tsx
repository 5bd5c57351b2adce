import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ColorSwatch } from '@/components/artwork/ColorSwatch';
import { RetrieveDiagram } from '@/components/artwork/RetrieveDiagram';
import { TackleTable } from '@/components/lures/TackleTable';
import { useLure } from '@/hooks/useCatalog';
import type { TechniqueCard } from '@/types/api';

export function TechniqueDetails({ card }: { card: TechniqueCard }): ReactElement {
  const retrieve = useLure(card.lureId)?.retrieves.find(({ id }) => id === card.retrieveId);
  return (
    <>
      {retrieve && (
        <View className="gap-2">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <AppText variant="overline" color="muted">
              Retrieve
            </AppText>
            <AppText weight="semibold">{retrieve.name}</AppText>
          </View>
          <RetrieveDiagram retrieve={retrieve} />
          <AppText>{retrieve.description}</AppText>
        </View>
      )}
      <TackleTable
        rows={[
          { label: 'Size', value: card.size },
          {
            label: 'Color',
            value: card.color,
            leading: <ColorSwatch lureId={card.lureId} color={card.color} size={20} />,
          },
          { label: 'Trailer', value: card.trailer },
        ]}
        gear={card.gear}
      />
      <View className="gap-1">
        <AppText variant="overline" color="muted">
          Why
        </AppText>
        <AppText>{card.why}</AppText>
      </View>
    </>
  );
}
