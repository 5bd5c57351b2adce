import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';

export function WeatherSkeleton({ isCollapsed = false }: { isCollapsed?: boolean }): ReactElement {
  return (
    <Card className="gap-3 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <Skeleton className="size-11" />
        <View className="gap-2">
          <Skeleton className="h-5 w-36" />
          <Skeleton className="h-3 w-24" />
        </View>
      </View>
      <Skeleton className="h-3.5 w-56" />
      {!isCollapsed && (
        <>
          <View className="flex-row gap-1.5">
            <Skeleton className="h-20 flex-1" />
            <Skeleton className="h-20 flex-1" />
            <Skeleton className="h-20 flex-1" />
          </View>
          <Skeleton className="h-[136px]" />
        </>
      )}
    </Card>
  );
}
