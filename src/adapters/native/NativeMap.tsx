import { useEffect, useRef } from "react";
import MapView, { type MapPressEvent, Marker, type Region } from "react-native-maps";

import type { MapProps } from "../views";

const FILL = { flex: 1 };
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const REGION_FIELDS = ["latitude", "longitude", "latitudeDelta", "longitudeDelta"] as const;

export function NativeMap({ region, markers, isInteractive, onPress, onRegionChange }: MapProps) {
  const map = useRef<MapView>(null);
  const { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan: longitudeDelta } = region;
  const initialRegion = { latitude, longitude, latitudeDelta, longitudeDelta };
  const shownRegion = useRef<Region>(initialRegion);

  useEffect(() => {
    const target = { latitude, longitude, latitudeDelta, longitudeDelta };
    // A parent may pass back what onRegionChange reported. Animating to it would report it again.
    if (REGION_FIELDS.every((field) => target[field] === shownRegion.current[field])) return;
    shownRegion.current = target;
    map.current?.animateToRegion(target);
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  function handleRegionChange(shown: Region) {
    shownRegion.current = shown;
    onRegionChange?.({
      lat: shown.latitude,
      lng: shown.longitude,
      latSpan: shown.latitudeDelta,
      lngSpan: shown.longitudeDelta,
    });
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    if (action === "marker-press") return;
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={map}
      style={FILL}
      initialRegion={initialRegion}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={handlePress}
      onRegionChangeComplete={handleRegionChange}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={CENTRE_ANCHOR}
          accessibilityLabel={marker.label}
          stopPropagation
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}
