import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExpiredSignInNotice } from '@/components/ExpiredSignInNotice';
import { LegalLinks } from '@/components/LegalLinks';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';

import { AccountSection } from './AccountSection';
import { CatchDataSection } from './CatchDataSection';
import { CreditsSection } from './CreditsSection';
import { ProfileCard } from './ProfileCard';
import { UnitsSection } from './UnitsSection';

export function SettingsScreen(): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader title="Settings" subtitle="Units, data and account" hasBackButton />
      <ScreenScrollView>
        <ExpiredSignInNotice />
        <ProfileCard />
        <UnitsSection />
        <CatchDataSection />
        <AccountSection />
        <CreditsSection />
        <LegalLinks />
      </ScreenScrollView>
    </View>
  );
}
