import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';

const ROW_COUNT = 5;

export function CatchListSkeleton(): ReactElement {
  return (
    <Card className="m-4 gap-4 p-3">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-12 w-[72px]" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-5 w-24" />
            <Skeleton className="h-3 w-36" />
          </View>
        </View>
      ))}
    </Card>
  );
}
