import { useState } from 'react';
import { toDegreeSpan, type MapViewProps } from '../../src/device/maps';
import type { Position } from '../../src/device/types';

interface Point {
  x: number;
  y: number;
}

type MapRegion = Pick<MapViewProps, 'center' | 'spanMeters' | 'bottomInset'>;

/** Converts between positions and the pixels of a map view that shows `region` and can be panned. */
export function useMapProjection(region: MapRegion) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  // A new `region.center` replaces the panned centre.
  const centerKey = `${region.center.lat},${region.center.lng}`;
  const [pan, setPan] = useState<{ centerKey: string; center: Position }>();
  const center = pan?.centerKey === centerKey ? pan.center : region.center;
  const centerPoint = { x: size.width / 2, y: (size.height - (region.bottomInset ?? 0)) / 2 };
  const metersPerPixel = region.spanMeters / Math.max(1, Math.min(size.width, size.height));
  const degreesPerPixel = toDegreeSpan(metersPerPixel, center.lat);

  function projectPosition({ lat, lng }: Position): Point {
    return {
      x: centerPoint.x + (lng - center.lng) / degreesPerPixel.lng,
      y: centerPoint.y - (lat - center.lat) / degreesPerPixel.lat,
    };
  }

  function unprojectPoint({ x, y }: Point): Position {
    return {
      lat: center.lat - (y - centerPoint.y) * degreesPerPixel.lat,
      lng: center.lng + (x - centerPoint.x) * degreesPerPixel.lng,
    };
  }

  function panBy({ x, y }: Point): void {
    setPan({ centerKey, center: unprojectPoint({ x: centerPoint.x - x, y: centerPoint.y - y }) });
  }

  return { size, center, setSize, panBy, projectPosition, unprojectPoint };
}
