import type { MediaRecord } from '@/types/records';

/** Names an item among the media of its catch. Examples: `Photo`, `Clip 2`, `Still 1`. */
export function getMediaLabel(item: MediaRecord, catchMedia: MediaRecord[]): string {
  if (item.mediaType === 'photo') {
    return 'Photo';
  }
  const index = catchMedia
    .filter(({ mediaType, kind }) => mediaType === item.mediaType && kind === item.kind)
    .findIndex(({ id }) => id === item.id);
  return `${item.kind === 'video' ? 'Clip' : 'Still'} ${index + 1}`;
}
