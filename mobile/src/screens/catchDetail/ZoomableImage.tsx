import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { MediaSource } from '@/device/network';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  source: MediaSource;
  label: string;
  onError: () => void;
}

export function ZoomableImage({ source, label, onError }: ZoomableImageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const moveImage = (changeX: number, changeY: number): void => {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -width * overflow, width * overflow));
    offsetY.set(clamp(offsetY.get() + changeY, -height * overflow, height * overflow));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      moveImage(0, 0);
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => moveImage(changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
        offsetX.set(withTiming(0));
        offsetY.set(withTiming(0));
      }),
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  // On Android a modal is outside the app's gesture root, so it needs its own.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <Animated.View style={[{ flex: 1 }, animatedStyle]}>
          <Image
            source={source}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={false}
            onError={onError}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
