import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SEASON_LABELS } from '@/constants/labels';
import { useLureName } from '@/hooks/useCatalog';
import type { CatchEvidence, Plan } from '@/types/api';

const MAX_DOT_COUNT = 9;

interface EvidenceLinkProps {
  plan: Plan;
  lureId: string;
  evidence: CatchEvidence;
}

/** Cites the angler's own catches, and shows their pins on the Map. */
export function EvidenceLink({ plan, lureId, evidence }: EvidenceLinkProps): ReactElement {
  const navigation = useNavigation();
  const lureName = useLureName(lureId);
  const { lureCatchCount, totalCatchCount } = evidence;
  const seasonName = SEASON_LABELS[plan.season].toLowerCase();
  const dotCount = Math.min(totalCatchCount, MAX_DOT_COUNT);
  const filledDotCount = Math.max(1, Math.round((lureCatchCount / totalCatchCount) * dotCount));
  const highlight = {
    title: `${lureName}, ${seasonName}`,
    filter: { lakeId: plan.lakeId, season: plan.season, lureId, isBassOnly: true } as const,
  };
  return (
    <Pressable
      role="button"
      accessibilityHint="Shows those catches on the map"
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Map', params: { highlight } }, { pop: true })
      }
      className="min-h-12 flex-row items-center gap-3 rounded-control bg-success-fill px-3 py-2 active:opacity-70"
    >
      <View className="w-[34px] flex-row flex-wrap gap-0.5">
        {Array.from({ length: dotCount }, (_, index) => (
          <View
            key={index}
            className={`size-[9px] rounded-full border border-success ${index < filledDotCount ? 'bg-success' : ''}`}
          />
        ))}
      </View>
      <AppText color="success" className="flex-1">
        <AppText color="success" weight="semibold">
          {lureCatchCount} of your {totalCatchCount}
        </AppText>{' '}
        {seasonName} bass here came on this
      </AppText>
      <Icon name="chevron-forward" size={18} color="success" />
    </Pressable>
  );
}
