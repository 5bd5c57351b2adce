import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { BrandGradient } from '@/components/BrandGradient';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LogoMark } from '@/components/LogoMark';
import { FREE_PLAN_COUNT } from '@/constants/limits';
import { useIsPro, useUser } from '@/hooks/useUser';
import { formatInZone, getDeviceTimeZone } from '@/utils/time';

export function ProfileCard(): ReactElement {
  const navigation = useNavigation();
  const { email, planCreditsUsed, proExpiresAt } = useUser();
  const isPro = useIsPro();
  const expiryDate = proExpiresAt && formatInZone(proExpiresAt, getDeviceTimeZone(), 'MMM D, YYYY');
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View className="size-14 items-center justify-center overflow-hidden rounded-full">
          <BrandGradient isDiagonal />
          <View>
            <LogoMark size={38} />
          </View>
        </View>
        <View className="flex-1 gap-1">
          <AppText weight="semibold" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {isPro ? <Badge label="Pro" icon="star" tone="navy" /> : <Badge label="Free" />}
            <AppText variant="caption" color="muted">
              {isPro
                ? `Active through ${expiryDate}`
                : `${FREE_PLAN_COUNT - planCreditsUsed} of ${FREE_PLAN_COUNT} plans left`}
            </AppText>
          </View>
        </View>
      </View>
      {!isPro && expiryDate !== undefined && (
        <AppText color="muted">
          Pro ended {expiryDate}. All your lakes, catches and clips are still here.
        </AppText>
      )}
      {!isPro && (
        <Button
          label="Get Pro or restore it"
          size="medium"
          icon="star"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Card>
  );
}
