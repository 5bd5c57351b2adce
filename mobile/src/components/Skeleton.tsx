import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A placeholder block; `className` gives it the size of the content that is loading. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return (
    <View
      role="progressbar"
      aria-label="Loading"
      className={`rounded-card bg-skeleton ${className}`}
    />
  );
}
