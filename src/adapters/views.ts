import type { ReactElement, ReactNode } from "react";

import type { Coordinates } from "./location";

export interface PagerProps {
  index: number;
  onIndexChange: (index: number) => void;
  /** One keyed element per page. */
  children: ReactElement[];
}

export interface DateTimeInputProps {
  mode: "date" | "time";
  label: string;
  /** "yyyy-MM-dd" or "HH:mm", free of any time zone. Empty until the member chooses. */
  value: string;
  onChange: (value: string) => void;
}

export interface MapViewport extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
  content: ReactNode;
  onPress?: () => void;
}

export interface MapProps {
  /** The map moves whenever this changes. */
  region: MapViewport;
  markers: MapMarker[];
  isInteractive: boolean;
  onPress?: (coordinates: Coordinates) => void;
  onRegionChange?: (region: MapViewport) => void;
}
