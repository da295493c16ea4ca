import Feather from "@expo/vector-icons/Feather";
import { useUnistyles } from "react-native-unistyles";

import type { ColorName } from "@/theme/themes";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = "text" }: IconProps) {
  const { theme } = useUnistyles();
  return <Feather name={name} size={size} color={theme.colors[color]} aria-hidden />;
}
