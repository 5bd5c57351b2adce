import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FishArtwork } from '@/components/artwork/FishArtwork';
import { WeightText } from '@/components/catches/WeightText';
import { Icon } from '@/components/Icon';
import { SectionCard } from '@/components/SectionCard';
import { useUnits } from '@/hooks/usePreferences';
import type { PersonalBest } from '@/types/insights';
import { getSpeciesLabel } from '@/utils/species';
import { formatLocalDate } from '@/utils/time';
import { formatWeight } from '@/utils/units';

export function PersonalBestsSection({
  personalBests,
}: {
  personalBests: PersonalBest[];
}): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  return (
    <SectionCard icon="trophy" title="Personal bests" subtitle="Your heaviest of each bass">
      {personalBests.map(({ catchId, species, weightLb, localDate }) => (
        <Pressable
          key={catchId}
          role="button"
          aria-label={`Best ${getSpeciesLabel(species)}: ${formatWeight(weightLb, units)}`}
          onPress={() => navigation.navigate('CatchDetail', { catchId })}
          className="min-h-12 flex-row items-center gap-3 active:opacity-70"
        >
          <FishArtwork species={species} width={84} />
          <View className="flex-1">
            <WeightText weightLb={weightLb} units={units} variant="heading" />
            <AppText variant="caption" color="muted">
              {getSpeciesLabel(species)} · {formatLocalDate(localDate).replaceAll(' ', '\u00A0')}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} />
        </Pressable>
      ))}
    </SectionCard>
  );
}
