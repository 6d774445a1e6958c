import Constants from 'expo-constants';
import { useEffect, useMemo, useRef } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';
import { MARKER_HEIGHT, toDegreeSpan, type MapsAdapter, type MapViewProps } from '../maps';

function MapView({
  center,
  spanMeters,
  markers,
  isPannable,
  userPosition,
  bottomInset = 0,
  onMarkerPress,
  onPress,
  onMoveEnd,
}: MapViewProps) {
  const mapRef = useRef<NativeMap>(null);
  const region = useMemo(() => {
    const span = toDegreeSpan(spanMeters, center.lat);
    return { latitude: center.lat, longitude: center.lng, latitudeDelta: span.lat, longitudeDelta: span.lng };
  }, [center.lat, center.lng, spanMeters]);
  const appliedSpanMeters = useRef(spanMeters);
  useEffect(() => {
    const { latitude, longitude } = region;
    // A new centre alone keeps the zoom that the user has chosen.
    if (spanMeters === appliedSpanMeters.current)
      mapRef.current?.animateCamera({ center: { latitude, longitude } });
    else mapRef.current?.animateToRegion(region);
    appliedSpanMeters.current = spanMeters;
  }, [region, spanMeters]);

  return (
    <NativeMap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle="dark"
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
      showsUserLocation={userPosition !== undefined}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={isPannable}
      onRegionChangeComplete={({ latitude, longitude }) => onMoveEnd?.({ lat: latitude, lng: longitude })}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {markers.map(({ id, lat, lng, label, content, isRaised }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          accessibilityLabel={label}
          // Apple Maps centres a marker on its position; Google Maps anchors it at the bottom.
          centerOffset={{ x: 0, y: -MARKER_HEIGHT / 2 }}
          zIndex={isRaised ? 1 : 0}
          stopPropagation
          onPress={() => onMarkerPress?.(id)}
        >
          {content}
        </Marker>
      ))}
    </NativeMap>
  );
}

// Google Maps crashes on Android when the build has no API key.
const canShowMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

export const maps: MapsAdapter = {
  MapView: canShowMap ? MapView : null,
  openDirections: ({ lat, lng }) =>
    Linking.openURL(
      Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${lat},${lng}` : `geo:0,0?q=${lat},${lng}`,
    ),
};
