import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionCard } from '@/components/SectionCard';
import type { Target } from '@/types/api';

export function TargetRow({
  target,
  leading,
}: {
  target: Target;
  leading: ReactNode;
}): ReactElement {
  return (
    <View accessible className="flex-row items-start gap-3">
      {leading}
      <View className="flex-1">
        <View className="flex-row gap-2">
          <AppText weight="semibold" className="flex-1">
            {target.title}
          </AppText>
          <AppText weight="semibold" color="accent">
            {target.depth}
          </AppText>
        </View>
        <AppText variant="caption" color="muted">
          {target.detail}
        </AppText>
      </View>
    </View>
  );
}

export function TargetsCard({
  targets,
  summary,
}: {
  targets: Target[];
  summary?: string;
}): ReactElement {
  return (
    <SectionCard icon="locate" title="Targets" subtitle="Where they’re likely holding, best first">
      {targets.map((target, index) => (
        <TargetRow
          key={target.title}
          target={target}
          leading={
            <View className="mx-1.5 mt-1 size-7 items-center justify-center rounded-full bg-action">
              <AppText variant="label" color="on-action">
                {index + 1}
              </AppText>
            </View>
          }
        />
      ))}
      {summary !== undefined && (
        <View className="rounded-control bg-background p-3">
          <AppText>{summary}</AppText>
        </View>
      )}
    </SectionCard>
  );
}
