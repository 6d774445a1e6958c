import type { ComponentType, ReactElement } from 'react';
import type { Position } from './types';

export const MARKER_HEIGHT = 48;

export interface MapMarker extends Position {
  id: string;
  label: string;
  /** `MARKER_HEIGHT` high, and drawn with its bottom centre on the position. */
  content: ReactElement;
  isRaised?: boolean;
}

export interface MapViewProps {
  center: Position;
  /** The distance that the shorter side of the map covers. */
  spanMeters: number;
  markers: MapMarker[];
  /** Off inside a scrolling list, where a drag must scroll the list. */
  isPannable: boolean;
  /** Shown as the user's dot. A phone's map tracks the position itself. */
  userPosition?: Position;
  /** The height at the bottom that other views cover; `center` is centred above it. */
  bottomInset?: number;
  onMarkerPress?: (id: string) => void;
  onPress?: (position: Position) => void;
  /** Called with the centre of the visible region when the map stops moving. */
  onMoveEnd?: (center: Position) => void;
}

export interface MapsAdapter {
  /** Fills its parent. Null when the build cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
  openDirections: (destination: Position) => Promise<void>;
}

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** The degrees of latitude and longitude that `meters` cover at the latitude `lat`. */
export function toDegreeSpan(meters: number, lat: number): Position {
  const latitudeSpan = meters / METERS_PER_LATITUDE_DEGREE;
  return { lat: latitudeSpan, lng: latitudeSpan / Math.cos((lat * Math.PI) / 180) };
}
