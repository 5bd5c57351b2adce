import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon="hook"
        title="Laydown hit a snag"
        hint="Your catches are safe on this phone. Reload to keep fishing."
        action={{ label: 'Reload Laydown', onPress: resetErrorBoundary }}
      />
    </View>
  );
}
