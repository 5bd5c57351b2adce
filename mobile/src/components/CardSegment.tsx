import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like a single card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const topClassName = isFirst ? 'rounded-t-card border-t' : '';
  const bottomClassName = isLast ? 'rounded-b-card border-b' : '';
  return (
    <View
      className={`mx-4 border-x border-border bg-surface px-3 ${topClassName} ${bottomClassName}`}
    >
      {children}
      {!isLast && <View className="h-px bg-border" />}
    </View>
  );
}
