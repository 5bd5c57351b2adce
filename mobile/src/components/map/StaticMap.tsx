import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Camera, LngLat, Size, Viewport } from '@/types/geo';
import type { MapShape } from '@/types/mapShape';
import { createScreenProjection } from '@/utils/map/mercator';

import { LandView } from './LandView';
import { useWaterShapes } from './useWaterShapes';

interface StaticMapProps {
  getCamera: (size: Size) => Camera | undefined;
  /** Draws the map this many zooms closer and scales it down, which adds detail to a thumbnail. */
  extraDetail?: number;
  renderOverlay?: (viewport: Viewport) => ReactNode;
}

function renderShape(shape: MapShape, viewport: Viewport): ReactNode {
  const projectToScreen = createScreenProjection(viewport);

  function formatPath(positions: LngLat[]): string {
    const points = positions.map(([lng, lat]) => projectToScreen({ lat, lng }));
    return `M${points.map(({ left, top }) => `${left.toFixed(1)} ${top.toFixed(1)}`).join('L')}`;
  }

  if (shape.kind === 'polygon') {
    return (
      <Path
        key={shape.id}
        d={shape.rings.map(formatPath).join('Z')}
        fill={shape.color}
        fillRule="evenodd"
      />
    );
  }
  return (
    shape.kind === 'line' && (
      <Path
        key={shape.id}
        d={formatPath(shape.positions)}
        fill="none"
        stroke={shape.color}
        strokeWidth={shape.width}
        strokeLinecap={shape.cap}
        strokeLinejoin="round"
      />
    )
  );
}

/** Takes numbers, so that a parent's render does not project every vertex again. */
function WaterPaths({
  lat,
  lng,
  zoom,
  width,
  height,
}: Camera['center'] & Size & { zoom: number }): ReactNode {
  const viewport = useMemo(
    () => ({ center: { lat, lng }, zoom, size: { width, height } }),
    [lat, lng, zoom, width, height],
  );
  const shapes = useWaterShapes(viewport);
  return useMemo(() => shapes.map((shape) => renderShape(shape, viewport)), [shapes, viewport]);
}

/** An SVG of the bundled map that fills its parent. Unlike a native map, it is cheap in a list. */
export function StaticMap({
  getCamera,
  extraDetail = 0,
  renderOverlay,
}: StaticMapProps): ReactElement {
  const [size, setSize] = useState<Size>();
  const camera = size && getCamera(size);
  if (!size || !camera) {
    return <LandView onResize={setSize} />;
  }
  const width = size.width * 2 ** extraDetail;
  const height = size.height * 2 ** extraDetail;
  return (
    <LandView onResize={setSize}>
      <Svg aria-hidden {...size} viewBox={`0 0 ${width} ${height}`}>
        <WaterPaths
          {...camera.center}
          zoom={camera.zoom + extraDetail}
          width={width}
          height={height}
        />
      </Svg>
      {renderOverlay?.({ ...camera, size })}
    </LandView>
  );
}
