import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MediaSourceSheet } from '@/components/catches/MediaSourceSheet';
import { MediaThumbnail } from '@/components/catches/MediaThumbnail';
import { IconButton } from '@/components/IconButton';
import { InlineMessage } from '@/components/InlineMessage';
import { MAX_VIDEO_BYTES } from '@/constants/limits';
import { useAccount } from '@/hooks/useAccount';
import { useIsPro } from '@/hooks/useUser';
import {
  listDraftMedia,
  pickDraftMedia,
  type PickSource,
  removeDraftMedia,
} from '@/stores/catchDraft/catchDraftMedia';
import { type MediaRefusal, updateDraft } from '@/stores/catchDraft/catchDraftStore';
import type { CatchDraft } from '@/types/catchDraft';
import { getMediaLabel } from '@/utils/mediaLabel';
import { formatBytes } from '@/utils/units';

import { MediaRefusalMessage } from './MediaRefusalMessage';
import { MediaTile } from './MediaTile';

interface MediaFieldsProps {
  draft: CatchDraft;
  refusal: MediaRefusal | undefined;
  onLockedPress: () => void;
}

export function MediaFields({ draft, refusal, onLockedPress }: MediaFieldsProps): ReactElement {
  const account = useAccount();
  const isPro = useIsPro();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const media = listDraftMedia(draft);

  function pickMedia(source: PickSource): void {
    Keyboard.dismiss();
    void pickDraftMedia(account, source);
  }

  function chooseActionCameraSource(): void {
    Keyboard.dismiss();
    if (isPro) {
      setIsChoosingSource(true);
    } else {
      onLockedPress();
    }
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <MediaTile icon="camera" label="Take photo" onPress={() => pickMedia('camera')} />
        <MediaTile icon="images" label="Pick photo" onPress={() => pickMedia('photoLibrary')} />
        <MediaTile
          icon="videocam"
          label="Action camera"
          isLocked={!isPro}
          onPress={chooseActionCameraSource}
        />
      </View>
      {media.map((item) => {
        const label = getMediaLabel(item, media);
        return (
          <View key={item.id} className="flex-row items-center gap-3 rounded-card bg-inset p-1.5">
            <MediaThumbnail media={item} />
            <View className="flex-1">
              <AppText weight="semibold">{label}</AppText>
              {item.sizeBytes !== undefined && (
                <AppText variant="caption" color="muted">
                  {formatBytes(item.sizeBytes)}
                </AppText>
              )}
            </View>
            <IconButton
              icon="trash-outline"
              label={`Remove ${label.toLowerCase()}`}
              variant="plain"
              color="muted"
              onPress={() => removeDraftMedia(account, item.id)}
            />
          </View>
        );
      })}
      {draft.pendingPick && (
        <InlineMessage
          tone="info"
          icon="hourglass"
          message="Adding it to your catch…"
          action={{
            label: 'Cancel',
            onPress: () => updateDraft(account, { pendingPick: undefined }),
          }}
        />
      )}
      {refusal && <MediaRefusalMessage refusal={refusal} />}
      <MediaSourceSheet
        isVisible={isChoosingSource}
        title="Action camera"
        subtitle={`Stills, and clips up to ${formatBytes(MAX_VIDEO_BYTES)}`}
        sources={['clipLibrary', 'clipFiles']}
        onSelect={pickMedia}
        onClose={() => setIsChoosingSource(false)}
      />
    </View>
  );
}
