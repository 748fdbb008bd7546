import type { ComponentType, ReactElement, Ref } from 'react';
import type { MapRegion } from '../../domain/mapRegion';
import type { Position } from '../../domain/patientLocation';

export interface MapMarker {
  id: string;
  position: Position;
  /** Keep the same element while it looks the same: Android redraws a bitmap for each new one. */
  content: ReactElement;
  /** The height of `content`, whose bottom edge points at `position`. Omit it to centre `content`. */
  pinHeight?: number;
  zIndex: number;
  accessibilityLabel: string;
  onPress?(): void;
}

export interface MapHandle {
  showRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  markers: readonly MapMarker[];
  isInteractive: boolean;
  /** Called when the map comes to rest, after a gesture or `showRegion`. */
  onRegionChange?(region: MapRegion): void;
}

export interface Maps {
  /** Fills its parent. It is null on a device that cannot show a map. */
  View: ComponentType<MapViewProps> | null;
}
