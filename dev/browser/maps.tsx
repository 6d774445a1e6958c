import { useRef, type PointerEvent } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../src/context/ThemeContext';
import { MARKER_HEIGHT, type MapsAdapter, type MapViewProps } from '../../src/device/maps';
import { MapDrawing } from './MapDrawing';
import { useMapProjection } from './useMapProjection';

/** Places the real markers at their true offsets from the centre, over a drawn street plan. */
function MapView({
  markers,
  userPosition,
  isPannable,
  onMarkerPress,
  onPress,
  onMoveEnd,
  ...region
}: MapViewProps) {
  const { colors } = useTheme();
  const { size, center, setSize, panBy, projectPosition, unprojectPoint } = useMapProjection(region);
  const hasDragged = useRef(false);

  function startDrag({ currentTarget, pointerId }: PointerEvent) {
    hasDragged.current = false;
    currentTarget.setPointerCapture(pointerId);
  }

  function moveCenter({ buttons, movementX, movementY }: PointerEvent) {
    if (!isPannable || buttons === 0) return;
    hasDragged.current = true;
    panBy({ x: movementX, y: movementY });
  }

  function reportRelease({ nativeEvent: { offsetX, offsetY } }: PointerEvent) {
    if (hasDragged.current) return onMoveEnd?.(center);
    onPress?.(unprojectPoint({ x: offsetX, y: offsetY }));
  }

  const userPoint = userPosition && projectPosition(userPosition);
  const visibleMarkers = markers
    .map((marker) => ({ ...marker, ...projectPosition(marker) }))
    .filter(({ x, y }) => x > 0 && x < size.width && y > 0 && y < size.height + MARKER_HEIGHT / 2)
    .sort((first, second) => first.y - second.y);

  return (
    <View testID="map-view" style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <MapDrawing origin={projectPosition(userPosition ?? region.center)} />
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
