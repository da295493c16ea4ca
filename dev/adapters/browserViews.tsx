import type { DateTimeInputProps, MapProps, PagerProps } from "@/adapters/views";
import { sizes } from "@/theme/tokens";
import type { MouseEvent } from "react";
import { View } from "react-native";
import { UnistylesRuntime, useUnistyles } from "react-native-unistyles";

export function BrowserPager({ index, children }: PagerProps) {
  return <View style={{ flex: 1 }}>{children[index]}</View>;
}

export function BrowserDateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const { theme } = useUnistyles();
  const style = {
    height: sizes.touchTarget,
    padding: 0,
    border: 0,
    background: "none",
    color: theme.colors.text,
    colorScheme: UnistylesRuntime.themeName,
    font: "16px system-ui",
  };
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}

/** A street grid without tiles. It places markers and reports clicks, but does not pan. */
export function BrowserMap({ region, markers, onPress }: MapProps) {
  const { colors } = useUnistyles().theme;
  const streets = [72, 162].map(
    (angle) =>
      `repeating-linear-gradient(${angle}deg, transparent 0 52px, ${colors.surface} 52px 57px)`,
  );

  function handleClick({ currentTarget, clientX, clientY }: MouseEvent) {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    onPress?.({
      lat: region.lat + (0.5 - (clientY - top) / height) * region.latSpan,
      lng: region.lng + ((clientX - left) / width - 0.5) * region.lngSpan,
    });
  }

  return (
    <div
      onClick={handleClick}
      style={{
        flex: 1,
        position: "relative",
        overflow: "hidden",
        background: `${streets.join()}, ${colors.primaryContainer}`,
      }}
    >
      {markers.map((marker) => (
        <div
          key={marker.id}
          role={marker.onPress ? "button" : "img"}
          aria-label={marker.label}
          onClick={(event) => {
            event.stopPropagation();
            marker.onPress?.();
          }}
          style={{
            position: "absolute",
            left: `${50 + ((marker.lng - region.lng) / region.lngSpan) * 100}%`,
            top: `${50 - ((marker.lat - region.lat) / region.latSpan) * 100}%`,
            transform: "translate(-50%, -50%)",
          }}
        >
          {marker.content}
        </div>
      ))}
    </div>
  );
}
