import type { Coordinates } from '@/types/geo';

export interface MapViewProps {
  initialCenter: Coordinates;
  initialZoom: number;
}
