import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useSession } from '@/hooks/useSession';

export function StorageErrorScreen(): ReactElement {
  const { restoreSession } = useSession();
  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon="alert-circle"
        title="Couldn’t open your Logbook"
        hint="Nothing was deleted. Free up some space on this phone, check for an app update, and try again."
        action={{ label: 'Try again', onPress: () => void restoreSession() }}
      />
    </View>
  );
}
