import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { LureThumbnail } from '@/components/artwork/LureThumbnail';
import { Badge } from '@/components/Badge';
import { WaveBanner } from '@/components/WaveBanner';
import { SHADOWS } from '@/constants/theme';

const LURE_CARDS = [
  { lureId: 'lipless_crankbait', color: 'Red craw', rotate: '-6deg' },
  { lureId: 'flipping_jig', color: 'Black and blue', rotate: '0deg' },
  { lureId: 'hollow_frog', color: 'Leopard frog', rotate: '6deg' },
];
const CARD_WIDTH_FRACTION = 0.265;

export function PaywallBanner({ headline }: { headline: string }): ReactElement {
  const cardWidth = useSafeAreaFrame().width * CARD_WIDTH_FRACTION;
  return (
    <View>
      <WaveBanner>
        <View className="items-start gap-1.5 px-6">
          <Badge label="LAYDOWN PRO" tone="surface" />
          <AppText role="heading" variant="headline" color="on-action">
            {headline}
          </AppText>
        </View>
      </WaveBanner>
      <View aria-hidden className="-mt-14 flex-row justify-center gap-2">
        {LURE_CARDS.map(({ lureId, color, rotate }) => (
          <View
            key={lureId}
            style={[SHADOWS.floating, { transform: [{ rotate }] }]}
            className="rounded-card bg-surface p-1"
          >
            <LureThumbnail lureId={lureId} color={color} width={cardWidth} height={64} />
          </View>
        ))}
      </View>
    </View>
  );
}
