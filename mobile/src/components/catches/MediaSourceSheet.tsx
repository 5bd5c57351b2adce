import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDeferredAction } from '@/hooks/useDeferredAction';
import type { PickSource } from '@/stores/catchDraft/catchDraftMedia';

import { BottomSheet } from '../BottomSheet';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

const SOURCE_ROWS: Record<PickSource, { icon: IconName; label: string; description: string }> = {
  camera: { icon: 'camera', label: 'Take photo', description: 'Opens the camera' },
  photoLibrary: { icon: 'images', label: 'Pick photo', description: 'From your photo library' },
  clipLibrary: {
    icon: 'images',
    label: 'Photo library',
    description: 'Saved by your camera’s app',
  },
  clipFiles: { icon: 'folder-open', label: 'Files', description: 'From an SD card or a drive' },
};

interface MediaSourceSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  sources: PickSource[];
  /** Runs once the sheet has closed, so that it can open a system picker. */
  onSelect: (source: PickSource) => void;
  onClose: () => void;
}

export function MediaSourceSheet({
  sources,
  onSelect,
  ...sheetProps
}: MediaSourceSheetProps): ReactElement {
  const { deferAction, runDeferredAction } = useDeferredAction();
  return (
    <BottomSheet {...sheetProps} onHidden={runDeferredAction}>
      <View className="gap-3 px-4 pb-5">
        {sources.map((source) => (
          <ListRow
            key={source}
            {...SOURCE_ROWS[source]}
            onPress={() => {
              deferAction(() => onSelect(source));
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
