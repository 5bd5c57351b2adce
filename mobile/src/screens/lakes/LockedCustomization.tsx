import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { SectionCard } from '@/components/SectionCard';
import { CLARITY_LABELS, DEPTH_TYPE_LABELS, STRUCTURE_LABELS } from '@/constants/labels';
import type { LakeRecord } from '@/types/records';

interface CustomizationRow {
  icon: IconName;
  label: string;
  /** What the angler saved before a downgrade. */
  storedValues: (string | undefined)[] | undefined;
  benefit: string;
}

function listRows(lake: LakeRecord | undefined): CustomizationRow[] {
  return [
    {
      icon: 'water-outline',
      label: 'Clarity and depth',
      storedValues: [
        lake?.clarity && CLARITY_LABELS[lake.clarity],
        lake?.depthType && DEPTH_TYPE_LABELS[lake.depthType],
      ],
      benefit: 'Colors and depths tuned to your water',
    },
    {
      icon: 'leaf-outline',
      label: 'Structure',
      storedValues: lake?.structureTags?.map((tag) => STRUCTURE_LABELS[tag]),
      benefit: 'Targets that your lake really has',
    },
    {
      icon: 'flag-outline',
      label: 'Spots',
      storedValues: lake?.customSpots?.map((spot) => spot.name),
      benefit: 'Your own named places on the map',
    },
    {
      icon: 'document-text-outline',
      label: 'Notes',
      storedValues: [lake?.notes],
      benefit: 'Ramps, hazards and what works here',
    },
  ];
}

/** The Pro fields as a free angler sees them: described, or read-only where they hold a value. */
export function LockedCustomization({ lake }: { lake: LakeRecord | undefined }): ReactElement {
  const navigation = useNavigation();
  return (
    <SectionCard
      icon="options"
      title="Customize"
      trailing={<Badge label="Pro" icon="lock-closed" tone="navy" />}
    >
      {listRows(lake).map(({ icon, label, storedValues, benefit }) => (
        <View key={label} className="flex-row gap-3">
          <View className="h-10 w-10 items-center justify-center">
            <Icon name={icon} />
          </View>
          <View className="flex-1">
            <AppText weight="semibold">{label}</AppText>
            <AppText variant="caption" weight="regular" color="muted">
              {storedValues?.filter(Boolean).join(', ') || benefit}
            </AppText>
          </View>
        </View>
      ))}
      <Button
        label="Customize with Pro"
        variant="secondary"
        size="medium"
        onPress={() => navigation.navigate('Paywall', { benefit: 'customization' })}
      />
    </SectionCard>
  );
}
