import { useRef, useState, type PointerEvent } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../src/context/ThemeContext';
import { MARKER_HEIGHT, toDegreeSpan, type MapsAdapter, type MapViewProps } from '../../src/device/maps';
import type { Position } from '../../src/device/types';
import { MapDrawing } from './MapDrawing';

/** Places the real markers at their true offsets from the centre, over a drawn street plan. */
function MapView({
  center: requestedCenter,
  spanMeters,
  markers,
  isPannable,
  userPosition,
  bottomInset = 0,
  onMarkerPress,
  onPress,
  onMoveEnd,
}: MapViewProps) {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  // A new `center` prop replaces the dragged centre.
  const centerKey = `${requestedCenter.lat},${requestedCenter.lng}`;
  const [drag, setDrag] = useState<{ centerKey: string; center: Position }>();
  const center = drag?.centerKey === centerKey ? drag.center : requestedCenter;
  const hasDragged = useRef(false);
  const centerPoint = { x: width / 2, y: (height - bottomInset) / 2 };
  const degreesPerPixel = toDegreeSpan(spanMeters / Math.max(1, Math.min(width, height)), center.lat);

  function projectPosition({ lat, lng }: Position) {
    return {
      x: centerPoint.x + (lng - center.lng) / degreesPerPixel.lng,
      y: centerPoint.y - (lat - center.lat) / degreesPerPixel.lat,
    };
  }

  function startDrag({ currentTarget, pointerId }: PointerEvent) {
    hasDragged.current = false;
    currentTarget.setPointerCapture(pointerId);
  }

  function moveCenter({ buttons, movementX, movementY }: PointerEvent) {
    if (!isPannable || buttons === 0) return;
    hasDragged.current = true;
    const lat = center.lat + movementY * degreesPerPixel.lat;
    setDrag({ centerKey, center: { lat, lng: center.lng - movementX * degreesPerPixel.lng } });
  }

  function reportRelease({ nativeEvent: { offsetX, offsetY } }: PointerEvent) {
    if (hasDragged.current) return onMoveEnd?.(center);
    onPress?.({
      lat: center.lat - (offsetY - centerPoint.y) * degreesPerPixel.lat,
      lng: center.lng + (offsetX - centerPoint.x) * degreesPerPixel.lng,
    });
  }

  const userPoint = userPosition && projectPosition(userPosition);
  const visibleMarkers = markers
    .map((marker) => ({ ...marker, ...projectPosition(marker) }))
    .filter(({ x, y }) => x > 0 && x < width && y > 0 && y < height + MARKER_HEIGHT / 2)
    .sort((first, second) => first.y - second.y);

  return (
    <View testID="map-view" style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <MapDrawing origin={projectPosition(userPosition ?? requestedCenter)} />
      <div
        style={{ position: 'absolute', inset: 0 }}
        onPointerDown={startDrag}
        onPointerMove={moveCenter}
        onPointerUp={reportRelease}
      />
      {userPoint && (
        <View
          style={[
            styles.user,
            {
              left: userPoint.x - 8,
              top: userPoint.y - 8,
              backgroundColor: colors.secondary,
              borderColor: colors.paper,
            },
          ]}
        />
      )}
      {visibleMarkers.map(({ id, label, content, isRaised, x, y }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={label}
          onPress={() => onMarkerPress?.(id)}
          style={[styles.marker, { left: x, top: y - MARKER_HEIGHT, zIndex: isRaised ? 1 : 0 }]}
        >
          {content}
        </Pressable>
      ))}
    </View>
  );
}

export const maps: MapsAdapter = {
  MapView,
  openDirections: async ({ lat, lng }) => console.info(`A phone opens its maps app at ${lat},${lng} here.`),
};

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }] },
  user: {
    position: 'absolute',
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 3,
    pointerEvents: 'none',
  },
});
