import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMediaSource } from '@/hooks/useMediaSource';
import type { CatchInput, CatchRecord } from '@/types/records';

import { FishArtwork } from '../artwork/FishArtwork';
import { LureThumbnail } from '../artwork/LureThumbnail';

const SIZE = { width: 72, height: 48 };
const FISH_WIDTH = 62;

interface CatchThumbnailProps {
  record: CatchInput & Partial<Pick<CatchRecord, 'media'>>;
}

/** The catch's photo, over a drawing that shows when there is none or it cannot load. */
export function CatchThumbnail({ record }: CatchThumbnailProps): ReactElement {
  const photo = record.media?.find(({ kind }) => kind === 'image');
  const source = useMediaSource(photo);
  return (
    <View
      aria-hidden
      style={SIZE}
      className="items-center justify-center overflow-hidden rounded-control bg-tint"
    >
      {record.lureId === '' ? (
        <FishArtwork species={record.species} width={FISH_WIDTH} />
      ) : (
        <LureThumbnail lureId={record.lureId} color={record.color} {...SIZE} />
      )}
      {source && <Image source={source} recyclingKey={photo?.id} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
