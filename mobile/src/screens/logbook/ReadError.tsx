import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InlineMessage } from '@/components/InlineMessage';

export function ReadError({ onRetry }: { onRetry: () => unknown }): ReactElement {
  return (
    <View className="p-4">
      <InlineMessage
        tone="error"
        message="Your catches couldn’t be opened. They are still on this phone."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </View>
  );
}
