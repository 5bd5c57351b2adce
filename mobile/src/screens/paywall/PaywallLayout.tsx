import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/BottomBar';
import { IconButton } from '@/components/IconButton';
import { LegalLinks } from '@/components/LegalLinks';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { BenefitList } from './BenefitList';
import type { Benefit } from './benefits';
import { PaywallBanner } from './PaywallBanner';

interface PaywallLayoutProps {
  headline: string;
  leadingBenefit?: Benefit;
  footer: ReactNode;
  /** The prices, which are visible without scrolling. */
  children?: ReactNode;
}

export function PaywallLayout({
  headline,
  leadingBenefit,
  footer,
  children,
}: PaywallLayoutProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // The bottom bar has no room for `children` on a small phone or with large text.
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-1 bg-surface">
      <ScrollView bounces={false}>
        <PaywallBanner headline={headline} />
        <View className="gap-3 p-4">
          {isNarrow && children}
          <BenefitList leadingBenefit={leadingBenefit} />
          <LegalLinks />
        </View>
      </ScrollView>
      <View style={{ top: insets.top + 8 }} className="absolute right-4">
        <IconButton
          icon="close"
          label="Close"
          variant="floating"
          onPress={() => navigation.goBack()}
        />
      </View>
      <BottomBar>
        <View className="flex-1 gap-2">
          {!isNarrow && children}
          {footer}
        </View>
      </BottomBar>
    </View>
  );
}
