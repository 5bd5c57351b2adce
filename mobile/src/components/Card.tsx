import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '@/constants/theme';

/** A bordered surface without padding; callers add `p-4` unless rows run edge to edge. */
export function Card({ className = '', style, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      style={[SHADOWS.card, style]}
      className={`rounded-card border border-border bg-surface ${className}`}
      {...viewProps}
    />
  );
}
