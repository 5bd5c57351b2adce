import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LureArtwork } from '@/components/artwork/LureArtwork';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionCard } from '@/components/SectionCard';
import { TabHeaderActions } from '@/components/TabHeaderActions';

const ILLUSTRATION_BARS = [
  { lureId: 'bladed_jig', fraction: 1 },
  { lureId: 'texas_rig', fraction: 0.7 },
  { lureId: 'hollow_frog', fraction: 0.4 },
];

const QUESTIONS = [
  { icon: 'time', text: 'When do your fish bite?' },
  { icon: 'partly-sunny', text: 'Which sky, wind and pressure?' },
  { icon: 'leaf', text: 'What works in each season?' },
  { icon: 'trophy', text: 'What are your personal bests?' },
] as const;

export function InsightsTeaser(): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader title="Insights" subtitle="What works for you" actions={<TabHeaderActions />} />
      <ScreenScrollView>
        <SectionCard
          icon="hook"
          title="Find your best bait"
          subtitle="Every catch you log already counts"
          trailing={<Badge label="Pro" tone="navy" />}
        >
          <View aria-hidden className="justify-center gap-1">
            {ILLUSTRATION_BARS.map(({ lureId, fraction }) => (
              <View key={lureId} className="flex-row items-center gap-3">
                <LureArtwork lureId={lureId} width={88} />
                <View className="flex-1 opacity-40">
                  <ProgressBar fraction={fraction} />
                </View>
              </View>
            ))}
            <View className="absolute left-1/2 size-14 items-center justify-center rounded-full border-4 border-surface bg-navy">
              <Icon name="lock-closed" size={22} color="on-action" />
            </View>
          </View>
          <Button
            label="Unlock insights"
            onPress={() => navigation.navigate('Paywall', { benefit: 'insights' })}
          />
        </SectionCard>
        <Card className="gap-3 p-4">
          {QUESTIONS.map(({ icon, text }) => (
            <View key={text} className="flex-row items-center gap-3">
              <IconTile icon={icon} />
              <AppText weight="medium" className="flex-1">
                {text}
              </AppText>
              <Icon name="lock-closed" size={16} />
            </View>
          ))}
        </Card>
      </ScreenScrollView>
    </View>
  );
}
