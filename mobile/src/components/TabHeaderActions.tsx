import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';

/** The two destinations that every tab offers. */
export function TabHeaderActions({
  variant = 'surface',
}: {
  variant?: 'surface' | 'floating';
}): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      <IconButton
        icon="hook"
        label="Lure Library"
        variant={variant}
        onPress={() => navigation.navigate('LureLibrary')}
      />
      <IconButton
        icon="settings-outline"
        label="Settings"
        variant={variant}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
