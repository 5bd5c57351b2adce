import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { InlineMessage } from '@/components/InlineMessage';
import type { Notice, NoticeKind } from '@/types/api';

/** `warning` is a hazard, and `info` is advice. */
type NoticeTone = 'warning' | 'info';

const NOTICE_STYLES: Record<NoticeKind, { tone: NoticeTone; icon: IconName }> = {
  thunder: { tone: 'warning', icon: 'thunderstorm' },
  dangerous_wind: { tone: 'warning', icon: 'warning' },
  likely_ice: { tone: 'warning', icon: 'snow' },
  poor_confidence_fit: { tone: 'info', icon: 'star-half' },
  polar_fallback: { tone: 'info', icon: 'sunny' },
  regulation: { tone: 'info', icon: 'document-text' },
};

/** Shows those of `notices` that have `tone`. */
export function PlanNotices({
  notices,
  tone,
}: {
  notices: Notice[];
  tone: NoticeTone;
}): ReactElement {
  return (
    <>
      {notices
        .filter(({ kind }) => NOTICE_STYLES[kind].tone === tone)
        .map(({ kind, text }) => (
          <InlineMessage key={kind} message={text} {...NOTICE_STYLES[kind]} />
        ))}
    </>
  );
}
