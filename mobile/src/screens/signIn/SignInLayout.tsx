import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { LogoMark } from '@/components/LogoMark';
import { WaveBanner } from '@/components/WaveBanner';

const MIN_TALL_WINDOW_HEIGHT = 700;
/** Keeps the button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 140;

interface SignInLayoutProps {
  title: string;
  introduction: ReactNode;
  /** Replaces the full brand banner with a short one that has a Back button. */
  hasBackButton?: boolean;
  children: ReactNode;
}

export function SignInLayout({
  title,
  introduction,
  hasBackButton = false,
  children,
}: SignInLayoutProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <View className="flex-1 bg-surface">
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 16 }}
      >
        <WaveBanner>
          {hasBackButton ? (
            <View className="flex-row pl-4 pr-16">
              <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
              <View className="flex-1 items-center">
                <LogoMark size={isTall ? 108 : 56} />
              </View>
            </View>
          ) : (
            <View className={`items-center px-4 ${isTall ? 'pb-9 pt-3' : ''}`}>
              <LogoMark size={isTall ? 152 : 64} />
              <AppText variant="headline" color="on-action" style={{ letterSpacing: 2 }}>
                LAYDOWN
              </AppText>
              <AppText weight="medium" color="on-action" className="text-center">
                Plan the day. Log every bass.
              </AppText>
            </View>
          )}
        </WaveBanner>
        <View className={`grow gap-4 px-6 ${isTall ? 'pt-6' : 'pt-1'}`}>
          <View className="gap-1">
            <AppText role="heading" variant="title" color="on-tint" className="text-center">
              {title}
            </AppText>
            <AppText
              variant={isTall ? 'subheading' : 'body'}
              weight="regular"
              color="muted"
              className="text-center"
            >
              {introduction}
            </AppText>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
