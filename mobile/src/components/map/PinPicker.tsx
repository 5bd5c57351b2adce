import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon, type IconName } from '@/components/Icon';
import type { Tone } from '@/components/tones';
import { SPOT_ZOOM } from '@/constants/map';
import type { MapMarker } from '@/device/mapView';
import { useTheme } from '@/hooks/useTheme';
import type { Season } from '@/types/api';
import type { Camera, Coordinates } from '@/types/geo';
import { getScreenDistance } from '@/utils/map/mercator';

import { CatchPin } from './CatchPin';
import { MapCanvas } from './MapCanvas';
import { RoundPin } from './RoundPin';
import { useBaseMap } from './useBaseMap';
import { useMapController } from './useMapController';
import { ZoomButtons } from './ZoomButtons';

/** A map rounds its center to whole pixels; a shorter move than this many points is no drag. */
const MIN_DRAG_DISTANCE = 2;

const NUDGE_ARROWS = [
  { icon: 'chevron-up', className: 'top-0.5' },
  { icon: 'chevron-down', className: 'bottom-0.5' },
  { icon: 'chevron-back', className: 'left-0.5' },
  { icon: 'chevron-forward', className: 'right-0.5' },
] as const;

interface PinPickerProps {
  position: Coordinates;
  /** Runs only when the angler drags or taps the map. */
  onChange: (position: Coordinates) => void;
  /** Draws a catch's pin instead of `icon`. */
  season?: Season;
  icon?: IconName;
  accuracyM?: number;
  /** The map returns to this zoom whenever the value changes. */
  zoom?: number;
  badge?: { label: string; icon: IconName; tone?: Tone };
  hint?: string;
  height?: number;
  markers?: MapMarker[];
  /** Absolutely positioned overlays. */
  children?: ReactNode;
}

function CenterPin({ season, icon }: { season: Season | undefined; icon: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <View className="size-20 items-center justify-center rounded-full border border-on-action">
        <View className="absolute inset-0 rounded-full bg-surface opacity-40" />
        {NUDGE_ARROWS.map((arrow) => (
          <View key={arrow.icon} className={`absolute ${arrow.className}`}>
            <Icon name={arrow.icon} size={18} color="on-tint" />
          </View>
        ))}
        {season ? <CatchPin season={season} /> : <RoundPin icon={icon} color={colors.action} />}
      </View>
    </View>
  );
}

/** A map that moves under a fixed pin, so that the angler's finger never hides the spot. */
export function PinPicker({
  position,
  onChange,
  season,
  icon = 'location',
  accuracyM,
  zoom = SPOT_ZOOM,
  badge,
  hint = 'Drag to nudge',
  height = 176,
  markers,
  children,
}: PinPickerProps): ReactElement {
  const controller = useMapController({ center: position, zoom });
  const hasPlatformLogo = useBaseMap() === 'platform';
  const appliedZoomRef = useRef(zoom);

  function isOffCenter(camera: Camera): boolean {
    return getScreenDistance(camera.center, position, camera.zoom) >= MIN_DRAG_DISTANCE;
  }

  const moveCameraToProps = useEffectEvent(() => {
    const hasNewZoom = zoom !== appliedZoomRef.current;
    appliedZoomRef.current = zoom;
    if (hasNewZoom || isOffCenter(controller.camera)) {
      const target = { center: position, zoom: hasNewZoom ? zoom : controller.camera.zoom };
      controller.moveCamera(target, { isAnimated: false });
    }
  });
  useEffect(() => moveCameraToProps(), [position.lat, position.lng, zoom]);

  return (
    <View
      role="group"
      aria-label="Pin picker"
      style={{ height }}
      className="overflow-hidden rounded-card border border-border"
    >
      <MapCanvas
        controller={controller}
        markers={markers}
        accuracyCircle={
          accuracyM === undefined ? undefined : { center: position, radiusM: accuracyM }
        }
        onGestureEnd={(camera) => {
          if (isOffCenter(camera)) {
            onChange(camera.center);
          }
        }}
        onPress={onChange}
      />
      <CenterPin season={season} icon={icon} />
      {/* Apple's and Google's logos and legal links must stay visible along the bottom edge. */}
      <View
        pointerEvents="box-none"
        className={`absolute inset-x-0 top-0 ${hasPlatformLogo ? 'bottom-7' : 'bottom-0'}`}
      >
        <View pointerEvents="none" className="absolute inset-2 justify-between">
          <View className="flex-row pr-14">
            {badge && (
              <Badge label={badge.label} icon={badge.icon} tone={badge.tone ?? 'surface'} />
            )}
          </View>
          <Badge label={hint} tone="navy" className="self-end" />
        </View>
        <View className="absolute right-2 top-2">
          <ZoomButtons controller={controller} />
        </View>
        {children}
      </View>
    </View>
  );
}
