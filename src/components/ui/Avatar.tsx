import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { avatarTints, radius } from "@/theme/tokens";
import { pickBySeed } from "@/utils/text";

import { Text } from "./Text";

export function Avatar({ alias, size = 44 }: { alias: string; size?: number }) {
  const [initial = ""] = alias;
  return (
    <View style={styles.circle(size, pickBySeed(avatarTints, alias))} aria-hidden>
      <Text
        variant="heading"
        color="onAccent"
        allowFontScaling={false}
        style={styles.initial(size)}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: (size: number, backgroundColor: string) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor,
  }),
  initial: (size: number) => ({ fontSize: size * 0.42, lineHeight: size * 0.56 }),
});
