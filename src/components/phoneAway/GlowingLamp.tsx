import { View } from "react-native";

import { Glow } from "../art/Glow";
import { Lamp } from "../art/Lamp";

export function GlowingLamp() {
  return (
    <View>
      <Glow radius={260} opacity={0.2} />
      {/* A view of its own, so that the lamp is drawn over the positioned glow. */}
      <View>
        <Lamp size={96} color="accent" />
      </View>
    </View>
  );
}
