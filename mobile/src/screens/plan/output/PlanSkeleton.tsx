import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';

/** The shape of a plan's heading and primary card, for a parent that spaces its children. */
export function PlanSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="mt-1 h-6 w-40" />
      <Skeleton className="h-3 w-56" />
      <Card className="gap-3 p-4">
        <Skeleton className="h-40" />
        <Skeleton className="h-7 w-36" />
        <Skeleton className="h-4 w-52" />
        <Skeleton className="h-24" />
        <Skeleton className="h-44" />
      </Card>
    </>
  );
}
