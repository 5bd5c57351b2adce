import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SHADOWS } from '@/constants/theme';
import { useCatchFilter } from '@/hooks/useCatchFilter';
import { useLogCatch } from '@/hooks/useLogCatch';

import { SeasonLegend } from './SeasonLegend';
import { useLatestPin } from './useLatestPin';
import type { MapScope } from './useMapScope';
import { usePinCount } from './usePinCount';

interface NoticeProps {
  icon: IconName;
  title: string;
  hint: string;
  onPress: () => void;
}

function Notice({ icon, title, hint, onPress }: NoticeProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${title}. ${hint}`}
      onPress={() => onPress()}
      style={SHADOWS.floating}
      className="min-h-12 max-w-[80%] flex-row items-center gap-2 rounded-control border border-border bg-surface px-3 py-1.5 active:opacity-70"
    >
      <Icon name={icon} size={22} color="accent" />
      <View className="shrink">
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" weight="regular" color="muted">
          {hint}
        </AppText>
      </View>
    </Pressable>
  );
}

interface PinSummaryProps {
  scope: MapScope;
  isCompact: boolean;
}

/** The season legend, or the reason that the map has no pins. */
export function PinSummary({ scope, isCompact }: PinSummaryProps): ReactNode {
  const pinCountQuery = usePinCount(scope.filter);
  const { hasFilter, clearFilter } = useCatchFilter();
  const { openLogCatch } = useLogCatch();
  const latestPin = useLatestPin();
  if (pinCountQuery.isError) {
    return (
      <Notice
        icon="refresh"
        title="Couldn’t load your pins"
        hint="Tap to retry"
        onPress={() => void pinCountQuery.refetch()}
      />
    );
  }
  if (pinCountQuery.isPending) {
    return null;
  }
  if (pinCountQuery.data > 0) {
    return <SeasonLegend isCompact={isCompact} />;
  }
  if (scope.highlight || hasFilter) {
    return (
      <Notice
        icon="funnel"
        title="No catches match"
        hint="Tap to show them all"
        onPress={scope.highlight ? scope.clearHighlight : clearFilter}
      />
    );
  }
  // Catches from before this lake was added, or from a deleted one, would otherwise look lost.
  if (scope.lake && latestPin) {
    return (
      <Notice
        icon="earth"
        title="No pins on this lake"
        hint="Tap to see all waters"
        onPress={() => scope.selectAllWaters(true)}
      />
    );
  }
  return (
    <Notice
      icon="fish"
      title="No pins here yet"
      hint="Each catch marks its spot"
      onPress={openLogCatch}
    />
  );
}
