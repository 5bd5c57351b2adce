import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type LayoutChangeEvent, type LayoutRectangle, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LandView } from '@/components/map/LandView';
import { LocateButton } from '@/components/map/LocateButton';
import { MapCanvas } from '@/components/map/MapCanvas';
import { MapCaption } from '@/components/map/MapCaption';
import { useBaseMap } from '@/components/map/useBaseMap';
import { useMapController } from '@/components/map/useMapController';
import { useIsLakeUnmapped } from '@/components/map/useTileset';
import { COUNTRY_ZOOM, LAKE_ZOOM } from '@/constants/map';
import { useLakes } from '@/hooks/useLakes';
import { useWarmPosition } from '@/hooks/useWarmPosition';
import type { Coordinates } from '@/types/geo';
import { DEFAULT_MAP_CENTER, getLakeCenter } from '@/utils/geo';
import { isInPaddedView } from '@/utils/map/mercator';
import { canSplitCluster, getExpansionCamera, type PinCluster } from '@/utils/map/pinClusters';

import { ClusterSheet } from './ClusterSheet';
import { createDashboardMarkers } from './dashboardMarkers';
import { getFramePadding } from './framePadding';
import type { MapScope } from './useMapScope';
import { useNewPinListener } from './useNewPinListener';
import { usePins } from './usePins';
import { useScopeFraming } from './useScopeFraming';

/** OpenStreetMap's attribution may collapse after five seconds; it remains under Map style. */
const ATTRIBUTION_DURATION_MS = 6000;

/** The controls arrive as elements, so that a camera change does not render them again. */
interface DashboardMapProps {
  scope: MapScope;
  isCompact: boolean;
  header: ReactNode;
  syncStatus: ReactNode;
  styleButton: ReactNode;
  legend: ReactNode;
  footer: ReactNode;
}

export function DashboardMap({
  scope,
  isCompact,
  header,
  syncStatus,
  styleButton,
  legend,
  footer,
}: DashboardMapProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const lakes = useLakes();
  const isLakeUnmapped = useIsLakeUnmapped(scope.lake && getLakeCenter(scope.lake));
  const hasPlatformLogo = useBaseMap() === 'platform';
  const isFocused = useIsFocused();
  // Android detaches an unfocused screen. If that happens while the map is still loading,
  // react-native-maps 1.29 loses its children and can crash when React removes one.
  const isMapMounted = isFocused || Platform.OS !== 'android';
  const { fix } = useWarmPosition(isFocused);
  const controller = useMapController(
    scope.lake
      ? { center: getLakeCenter(scope.lake), zoom: LAKE_ZOOM }
      : { center: DEFAULT_MAP_CENTER, zoom: COUNTRY_ZOOM },
  );
  const { camera, viewport, moveCamera } = controller;
  const [openArea, setOpenArea] = useState<LayoutRectangle>();
  const [showsAttribution, setShowsAttribution] = useState(true);
  const [listedCluster, setListedCluster] = useState<PinCluster>();
  const padding = viewport && openArea && getFramePadding(viewport.size, openArea, isCompact);

  function centerOnPosition({ lat, lng }: Coordinates): void {
    moveCamera({ center: { lat, lng }, zoom: Math.max(camera.zoom, LAKE_ZOOM) });
  }

  function handleOpenAreaLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen has no width, which would count as a resize and frame the lake again.
    if (layout.width > 0) {
      setOpenArea(layout);
    }
  }

  function handleClusterPress(cluster: PinCluster): void {
    if (cluster.catchCount === 1) {
      navigation.navigate('CatchDetail', { catchId: cluster.catchId });
    } else if (viewport && canSplitCluster(cluster, viewport.zoom)) {
      moveCamera(getExpansionCamera(cluster, viewport, padding?.withPins));
    } else {
      setListedCluster(cluster);
    }
  }

  useEffect(() => {
    const timeout = setTimeout(() => setShowsAttribution(false), ATTRIBUTION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);
  useScopeFraming({
    controller,
    scope,
    padding,
    ownPosition: fix,
    layoutKey: `${viewport?.size.width}/${openArea?.width}/${isCompact}`,
  });
  // A catch that is saved out of sight would look lost.
  useNewPinListener((pin) => {
    if (scope.lake && pin.lakeId !== scope.lake.id) {
      scope.selectAllWaters(true);
    } else if (scope.highlight) {
      scope.clearHighlight();
    } else if (viewport && padding && !isInPaddedView(pin, viewport, padding.withPins)) {
      centerOnPosition(pin);
    }
  });

  const pins = usePins(scope.filter, viewport);
  const spots = (scope.lake ? [scope.lake] : lakes).flatMap((lake) => lake.customSpots ?? []);
  if (scope.lake && isLakeUnmapped) {
    spots.push({ name: scope.lake.name, ...getLakeCenter(scope.lake) });
  }
  const markers =
    viewport &&
    createDashboardMarkers({
      viewport,
      pins,
      spots,
      ownPosition: fix,
      onPinPress: handleClusterPress,
      moveCamera,
    });

  return (
    <>
      {/* Apple's and Google's logos must stay visible, above the 16 pt that the tab bar overlaps. */}
      <View className={`absolute inset-x-0 top-0 ${hasPlatformLogo ? 'bottom-4' : 'bottom-0'}`}>
        {isMapMounted ? (
          <MapCanvas
            controller={controller}
            markers={markers}
            accuracyCircle={fix?.accuracyM ? { center: fix, radiusM: fix.accuracyM } : undefined}
          />
        ) : (
          <LandView onResize={controller.reportSize} />
        )}
      </View>
      <View
        pointerEvents="box-none"
        style={{ paddingTop: insets.top + 6 }}
        className={`flex-1 px-3 ${hasPlatformLogo ? 'pb-14' : 'pb-6'}`}
      >
        {header}
        <View
          pointerEvents="box-none"
          onLayout={handleOpenAreaLayout}
          className="flex-1 justify-between"
        >
          <View pointerEvents="box-none" className="flex-row items-start gap-2">
            <View pointerEvents="box-none" className="flex-1">
              {syncStatus}
              <MapCaption
                center={camera.center}
                showsAttribution={showsAttribution}
                isLakeUnmapped={isLakeUnmapped}
              />
            </View>
            {styleButton}
          </View>
          <View pointerEvents="box-none" className="flex-row flex-wrap-reverse items-center gap-2">
            {legend}
            <View className="ml-auto">
              <LocateButton onLocate={centerOnPosition} />
            </View>
          </View>
        </View>
        <View className="gap-2 pt-2">{footer}</View>
      </View>
      {listedCluster && (
        <ClusterSheet
          cluster={listedCluster}
          filter={scope.filter}
          onHidden={() => setListedCluster(undefined)}
        />
      )}
    </>
  );
}
