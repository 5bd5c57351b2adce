import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { DARK_THEME } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMediaSource } from '@/hooks/useMediaSource';
import type { MediaRecord } from '@/types/records';

import { ClipPlayer } from './ClipPlayer';
import { ZoomableImage } from './ZoomableImage';

const OFFLINE_ERROR = {
  icon: 'cloud-offline',
  title: 'Needs a connection',
  hint: 'It was added on another device.',
} as const;
const FILE_ERROR = { title: 'Couldn’t open this file', hint: 'The rest of your catch is safe.' };

interface MediaViewerProps {
  media: MediaRecord;
  title: string;
  onClose: () => void;
}

/** A full-screen photo or clip, on a dark ground in either theme. */
export function MediaViewer({ media, title, onClose }: MediaViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const source = useMediaSource(media);
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const Content = media.kind === 'video' ? ClipPlayer : ZoomableImage;
  const isUnavailable = hasFailed || (!source && media.syncState === 'error');
  const needsConnection = !isOnline && media.relativePath === undefined;
  return (
    <Modal aria-label={title} animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <View
        style={{
          backgroundColor: DARK_THEME.colors.background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        }}
        className="flex-1"
      >
        <View className="flex-row items-center justify-between px-4 py-2">
          <AppText role="heading" variant="heading" color="on-action">
            {title}
          </AppText>
          <IconButton icon="close" label="Close" color="foreground" onPress={onClose} />
        </View>
        {isUnavailable ? (
          <View className="flex-1 justify-center p-4">
            <Card>
              <ErrorState
                {...(needsConnection ? OFFLINE_ERROR : FILE_ERROR)}
                onRetry={() => setHasFailed(false)}
              />
            </Card>
          </View>
        ) : (
          <View className="flex-1 overflow-hidden">
            <ActivityIndicator
              aria-hidden
              color={DARK_THEME.colors.muted}
              style={StyleSheet.absoluteFill}
            />
            {source && <Content source={source} label={title} onError={() => setHasFailed(true)} />}
          </View>
        )}
      </View>
    </Modal>
  );
}
