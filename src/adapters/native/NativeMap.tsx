import { useEffect, useRef } from "react";
import MapView, { Marker } from "react-native-maps";

import type { MapProps } from "../views";

const FILL = { flex: 1 };
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

export function NativeMap({ region, markers, isInteractive, onPress, onRegionChange }: MapProps) {
  const map = useRef<MapView>(null);
  const { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan: longitudeDelta } = region;

  useEffect(() => {
    map.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      ref={map}
      style={FILL}
      initialRegion={{ latitude, longitude, latitudeDelta, longitudeDelta }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      onRegionChangeComplete={(shown) =>
        onRegionChange?.({
          lat: shown.latitude,
          lng: shown.longitude,
          latSpan: shown.latitudeDelta,
          lngSpan: shown.longitudeDelta,
        })
      }
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={CENTRE_ANCHOR}
          accessibilityLabel={marker.label}
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}
