import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { Size } from '@/types/geo';

interface LandViewProps {
  onResize: (size: Size) => void;
  children?: ReactNode;
}

/** The land-colored background of a map. It fills its parent and reports its size. */
export function LandView({ onResize, children }: LandViewProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen is laid out with no size, for which no camera exists.
        if (layout.width > 0 && layout.height > 0) {
          onResize({ width: layout.width, height: layout.height });
        }
      }}
      style={{ backgroundColor: theme.map.land }}
      testID="map-area"
      className="absolute inset-0"
    >
      {children}
    </View>
  );
}
