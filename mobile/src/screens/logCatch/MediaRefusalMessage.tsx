import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { InlineMessage } from '@/components/InlineMessage';
import { MAX_MEDIA_COUNT } from '@/constants/limits';
import { MAX_MEDIA_BYTES } from '@/stores/catchDraft/catchDraftMedia';
import type { MediaRefusal } from '@/stores/catchDraft/catchDraftStore';
import { formatBytes } from '@/utils/units';

function describeRefusal(refusal: MediaRefusal): string {
  switch (refusal.reason) {
    case 'denied':
      return 'You can still save without a photo.';
    case 'unsupported':
      return 'Pick a photo, or an MP4 or MOV clip.';
    case 'unreadable':
      return 'That file couldn’t be opened. Try another, or save without it.';
    case 'storageFailed':
      return 'There’s no room on this phone for that file. Free up space, or save without it.';
    case 'tooMany':
      return `A catch holds up to ${MAX_MEDIA_COUNT} photos and clips. Remove one to add another.`;
    case 'tooLarge': {
      const noun = refusal.kind === 'video' ? 'Clips' : 'Photos';
      const limit = formatBytes(MAX_MEDIA_BYTES[refusal.kind]);
      return `${noun} can be up to ${limit}. That one is ${formatBytes(refusal.sizeBytes)}.`;
    }
  }
}

export function MediaRefusalMessage({ refusal }: { refusal: MediaRefusal }): ReactElement {
  const message = describeRefusal(refusal);
  return refusal.reason === 'denied' ? (
    <InlineMessage
      tone="warning"
      icon="camera"
      title="No camera access"
      message={message}
      action={{ label: 'Settings', onPress: () => void Linking.openSettings() }}
    />
  ) : (
    <InlineMessage tone="error" message={message} />
  );
}
