import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { LureHero } from '@/components/lures/LureHero';
import { SectionCard } from '@/components/SectionCard';
import type { Adjustment, AdjustmentTrigger } from '@/types/api';

import { TargetRow } from './TargetsCard';
import { TechniqueDetails } from './TechniqueDetails';
import { TechniqueTitle } from './TechniqueTitle';

const TRIGGERS: Record<AdjustmentTrigger, { label: string; icon: IconName }> = {
  no_bites: { label: 'No bites', icon: 'remove-circle' },
  muddier: { label: 'Muddier', icon: 'water' },
  clearer: { label: 'Clearer', icon: 'water-outline' },
  wind_up: { label: 'Wind up', icon: 'flag' },
  wind_died: { label: 'Wind died', icon: 'reorder-two' },
  sun_out: { label: 'Sun out', icon: 'sunny' },
  clouded_over: { label: 'Clouded over', icon: 'cloudy' },
};

export function AdjustmentsCard({ adjustments }: { adjustments: Adjustment[] }): ReactElement {
  // The selection outlasts isSheetVisible, so that the sheet keeps its content while it closes.
  const [selected, setSelected] = useState(adjustments[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <SectionCard
      icon="shuffle"
      title="Conditions changed?"
      subtitle="Tap what you see, even offline"
    >
      <View className="flex-row flex-wrap gap-1.5">
        {adjustments.map((adjustment) => (
          <Chip
            key={adjustment.trigger}
            {...TRIGGERS[adjustment.trigger]}
            onPress={() => {
              setSelected(adjustment);
              setIsSheetVisible(true);
            }}
            isDense
            className={adjustment.trigger === 'no_bites' ? 'w-full' : 'min-w-[48%] grow'}
          />
        ))}
      </View>
      {selected && (
        <BottomSheet
          isVisible={isSheetVisible}
          title={`${TRIGGERS[selected.trigger].label}? Try this`}
          onClose={() => setIsSheetVisible(false)}
        >
          <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
            <View className="overflow-hidden rounded-card">
              <LureHero lureId={selected.card.lureId} color={selected.card.color} />
            </View>
            <TechniqueTitle card={selected.card} />
            <TargetRow target={selected.target} leading={<IconTile icon="locate" />} />
            <TechniqueDetails card={selected.card} />
          </ScrollView>
        </BottomSheet>
      )}
    </SectionCard>
  );
}
