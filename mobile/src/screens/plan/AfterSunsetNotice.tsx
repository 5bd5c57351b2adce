import type { ReactNode } from 'react';

import { InlineMessage } from '@/components/InlineMessage';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import type { LakeRecord } from '@/types/records';
import { getLakeCenter } from '@/utils/geo';
import { getSunTimes } from '@/utils/sunTimes';
import { addDays, toTimeMs } from '@/utils/time';

interface AfterSunsetNoticeProps {
  lake: LakeRecord;
  date: string;
  onSelectDate: (date: string) => void;
}

/** Keeps an angler who plans the night before from spending a credit on a day that is over. */
export function AfterSunsetNotice({ lake, date, onSelectDate }: AfterSunsetNoticeProps): ReactNode {
  const nowMs = useCurrentTimeMs();
  const { sunset, polarState } = getSunTimes(getLakeCenter(lake), date, lake.timeZone);
  if (polarState || nowMs < toTimeMs(sunset)) {
    return null;
  }
  return (
    <InlineMessage
      tone="info"
      icon="moon"
      message="The sun has set."
      action={{ label: 'Plan tomorrow', onPress: () => onSelectDate(addDays(date, 1)) }}
    />
  );
}
