import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RetryMessage } from '@/components/RetryMessage';

export function ReadError({ onRetry }: { onRetry: () => unknown }): ReactElement {
  return (
    <View className="p-4">
      <RetryMessage
        message="Couldn’t open your catches. They’re still on this phone."
        onRetry={onRetry}
      />
    </View>
  );
}
