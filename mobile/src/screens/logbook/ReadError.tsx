import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InlineMessage } from '@/components/InlineMessage';

export function ReadError({ onRetry }: { onRetry: () => unknown }): ReactElement {
  return (
    <View className="p-4">
      <InlineMessage
        tone="error"
        message="Couldn’t open your catches. They’re still on this phone."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </View>
  );
}
