import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';

import { type Benefit, BENEFITS } from './benefits';

export function BenefitList({ leadingBenefit }: { leadingBenefit?: Benefit }): ReactElement {
  const otherBenefits = BENEFITS.filter((benefit) => benefit !== leadingBenefit);
  const benefits = leadingBenefit ? [leadingBenefit, ...otherBenefits] : otherBenefits;
  return (
    <View role="list" className="gap-2">
      {benefits.map(({ id, icon, title, description }) => (
        <View key={id} role="listitem" accessible className="flex-row items-center gap-3">
          <IconTile icon={icon} />
          <View className="flex-1">
            <AppText variant="subheading">{title}</AppText>
            <AppText variant="caption" color="muted">
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
