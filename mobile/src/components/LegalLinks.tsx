import type { ReactNode } from 'react';
import { Linking, Pressable, View } from 'react-native';

import { AppText } from './AppText';

const LINKS = [
  { label: 'Terms', url: process.env.EXPO_PUBLIC_TERMS_URL ?? '' },
  { label: 'Privacy', url: process.env.EXPO_PUBLIC_PRIVACY_URL ?? '' },
].filter((link) => link.url !== '');

/** Shows the links whose URLs the build provides. */
export function LegalLinks(): ReactNode {
  if (LINKS.length === 0) {
    return null;
  }
  return (
    <View className="flex-row justify-center">
      {LINKS.map(({ label, url }) => (
        <Pressable
          key={label}
          role="link"
          aria-label={label}
          onPress={() => void Linking.openURL(url)}
          className="min-h-12 justify-center px-4 active:opacity-70"
        >
          <AppText color="muted">{label}</AppText>
        </Pressable>
      ))}
    </View>
  );
}
