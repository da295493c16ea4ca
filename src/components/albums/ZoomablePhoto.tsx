import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { springs } from "@/theme/tokens";

import { PhotoImage } from "./PhotoImage";
import { Button } from "../ui/Button";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

const MAX_SCALE = 4;
const FILL = { flex: 1 };

interface ZoomablePhotoProps {
  url: string;
  label: string;
}

/** A pinch zooms in around the fingers, and the photo springs back on release. */
export function ZoomablePhoto({ url, label }: ZoomablePhotoProps) {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");
  const scale = useSharedValue(1);
  const origin = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => origin.set({ x: focalX, y: focalY }))
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onFinalize(() => scale.set(withSpring(1, springs.sheet)));
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: [origin.get().x, origin.get().y, 0],
    transform: [{ scale: scale.get() }],
  }));

  if (status === "failed") {
    return (
      <Column align="center" justify="center" isFlexible>
        <Text color="onNightMuted">{t("albums.viewer.loadFailed")}</Text>
        <Button label={t("common.retry")} tone="night" onPress={() => setStatus("loading")} />
      </Column>
    );
  }
  return (
    <GestureDetector gesture={pinch}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.frame}>
        {status === "loading" && (
          <View style={styles.spinner}>
            <ActivityIndicator color={theme.colors.onNightMuted} aria-hidden />
          </View>
        )}
        <Animated.View style={[FILL, zoomStyle]}>
          <PhotoImage
            url={url}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={() => setStatus("loaded")}
            onError={() => setStatus("failed")}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  spinner: { position: "absolute", inset: 0, justifyContent: "center" },
});
