import { useWindowDimensions } from "react-native";

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.3;

/** The conditions under which a layout switches to its compact form. */
export function useScreenSize() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < NARROW_WIDTH,
    isShort: height < SHORT_HEIGHT,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
