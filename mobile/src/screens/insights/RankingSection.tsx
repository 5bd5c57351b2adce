import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { SectionCard } from '@/components/SectionCard';

import { type Bar, BarList } from './BarList';

const COLLAPSED_BAR_COUNT = 5;
const EXPANSION_BAR_COUNT = 40;

interface RankingSectionProps {
  icon: IconName;
  title: string;
  subtitle: string;
  bars: Bar[];
}

export function RankingSection({ bars, ...headingProps }: RankingSectionProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_BAR_COUNT);
  const nextCount = Math.min(bars.length - visibleCount, EXPANSION_BAR_COUNT);
  return (
    <SectionCard {...headingProps}>
      <BarList bars={bars.slice(0, visibleCount)} />
      {nextCount > 0 && (
        <Button
          label={`Show ${nextCount} more`}
          variant="text"
          size="medium"
          className="-my-2"
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </SectionCard>
  );
}
