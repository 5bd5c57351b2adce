import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useLure } from '@/hooks/useCatalog';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useUnits } from '@/hooks/usePreferences';
import type { CatchInput, CatchRecord } from '@/types/records';
import { DEFAULT_SPECIES, getSpeciesLabel } from '@/utils/species';
import { formatInZone, formatTime } from '@/utils/time';
import { formatLength, formatWeight } from '@/utils/units';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { CatchThumbnail } from './CatchThumbnail';
import { WeightText } from './WeightText';

const SYNC_BADGES = {
  local: { label: 'To sync', icon: 'cloud-upload', tone: 'warning' },
  syncing: { label: 'To sync', icon: 'cloud-upload', tone: 'warning' },
  error: { label: 'Sync failed', icon: 'alert-circle', tone: 'error' },
  synced: undefined,
} as const;

interface CatchRowProps {
  record: CatchInput & Partial<Pick<CatchRecord, 'media' | 'syncState'>>;
  /** Without it the row is read-only. */
  onPress?: () => void;
  /** Shows the date instead of the time, for a list that is not grouped by day. */
  showsDate?: boolean;
}

/** A catch in a list. The caller supplies the horizontal padding. */
export function CatchRow({ record, onPress, showsDate = false }: CatchRowProps): ReactElement {
  const { caughtAt, timeZone, weightLb, lengthIn } = record;
  const units = useUnits();
  const isNarrow = useIsNarrow();
  const lure = useLure(record.lureId);
  const species = getSpeciesLabel(record.species);
  const length = lengthIn ? formatLength(lengthIn, units) : undefined;
  const timeLabel = showsDate
    ? formatInZone(caughtAt, timeZone, 'MMM D, YYYY')
    : formatTime(caughtAt, timeZone);
  const syncBadge = SYNC_BADGES[record.syncState ?? 'synced'];
  const unusualSpecies = record.species === DEFAULT_SPECIES ? undefined : species;
  const qualifier = weightLb ? unusualSpecies : length;
  const size = weightLb ? formatWeight(weightLb, units) : length;
  return (
    <Pressable
      role={onPress ? 'button' : 'listitem'}
      aria-label={[species, size, lure?.name, timeLabel, syncBadge?.label]
        .filter(Boolean)
        .join(', ')}
      pointerEvents={onPress ? 'auto' : 'none'}
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 py-1.5 active:opacity-70"
    >
      <CatchThumbnail record={record} />
      <View className="flex-1">
        <View className="flex-row items-center justify-between gap-1">
          <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
            {weightLb ? (
              <WeightText weightLb={weightLb} units={units} />
            ) : (
              <AppText variant="subheading" numberOfLines={1} className="max-w-full">
                {species}
              </AppText>
            )}
            {qualifier !== undefined && (
              <AppText variant="caption" color="muted" numberOfLines={1} className="max-w-full">
                {qualifier}
              </AppText>
            )}
          </View>
          {syncBadge && !isNarrow && <Badge label={syncBadge.label} tone={syncBadge.tone} />}
        </View>
        <AppText variant="caption" color="muted">
          {lure ? `${lure.name} · ${timeLabel.replaceAll(' ', '\u00A0')}` : timeLabel}
        </AppText>
      </View>
      {syncBadge && isNarrow ? (
        <Icon name={syncBadge.icon} color={syncBadge.tone} />
      ) : (
        onPress && <Icon name="chevron-forward" size={18} />
      )}
    </Pressable>
  );
}
