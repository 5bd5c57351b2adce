import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';

/** The shape of the hero, summary and conditions, for a parent that spaces its children. */
export function CatchSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-40" />
      <Card className="flex-row items-center justify-between p-4">
        <View className="gap-2">
          <Skeleton className="h-12 w-36" />
          <Skeleton className="h-4 w-20" />
        </View>
        <Skeleton className="h-7 w-24" />
      </Card>
      <Card className="gap-3 p-3">
        <View className="flex-row items-center gap-3">
          <Skeleton className="h-[54px] w-[88px]" />
          <View className="gap-2">
            <Skeleton className="h-5 w-24" />
            <Skeleton className="h-3 w-36" />
          </View>
        </View>
        <Skeleton className="h-20" />
      </Card>
      <Skeleton className="h-[150px]" />
    </>
  );
}
