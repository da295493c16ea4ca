import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { CallBackdrop } from "@/components/calls/CallBackdrop";
import { CallControls } from "@/components/calls/CallControls";
import { CallSummary } from "@/components/calls/CallSummary";
import { VoiceRings } from "@/components/calls/VoiceRings";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { LightStatusBar } from "@/components/ui/LightStatusBar";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useReportMenu } from "@/hooks/moderation/useReportMenu";
import type { ScreenProps } from "@/navigation/params";
import { dismissFinishedCall } from "@/services/calls/actions";
import { type Peer, useCallStore } from "@/stores/call.store";
import { spacing } from "@/theme/tokens";

const MIN_RINGS_SIZE = 110;
const MAX_RINGS_SIZE = 248;
/** The height of everything on the screen but the rings. */
const RESERVED_HEIGHT = 430;
const SCROLL_CONTENT = { flexGrow: 1, justifyContent: "center" } as const;

function ReportButton({ peer }: { peer: Peer }) {
  const { t } = useTranslation();
  const openMenu = useReportMenu();
  return (
    <Button
      tone="nightPlain"
      isCompact
      label={t("calls.blockOrReport")}
      onPress={() => openMenu({ targetType: "user", targetId: peer.id, alias: peer.alias })}
    />
  );
}

function CallHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm">
      <IconButton
        icon="chevron-down"
        tone="nightTranslucent"
        label={t("calls.minimize")}
        onPress={navigation.goBack}
      />
      <Row gap="xs" justify="center" isFlexible>
        <Icon name="lock" size={13} color="onNightMuted" />
        <Text variant="caption" color="onNightMuted" maxFontSizeMultiplier={1.2}>
          {t("calls.privacy")}
        </Text>
      </Row>
      <IconButton
        icon="shield"
        tone="nightTranslucent"
        label={t("common.safetyKit")}
        onPress={() => navigation.navigate("SafetyKit")}
      />
    </Row>
  );
}

export function CallScreen({ navigation }: ScreenProps<"Call">) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const call = useCallStore((state) => state.call);

  useEffect(() => {
    if (!call && isFocused && navigation.canGoBack()) navigation.goBack();
  }, [call, isFocused, navigation]);
  // Leaving the screen keeps a live call running, and forgets a finished one.
  useEffect(() => dismissFinishedCall, []);

  const freeHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const ringsSize = Math.max(MIN_RINGS_SIZE, Math.min(MAX_RINGS_SIZE, freeHeight));
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <CallBackdrop />
      <View style={styles.content(insets.top, insets.bottom)}>
        <CallHeader />
        {call && (
          <>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={SCROLL_CONTENT}>
              <Column gap="lg" align="center" style={styles.summary}>
                <VoiceRings
                  alias={call.peer.alias}
                  size={ringsSize}
                  isRinging={call.status === "incoming" || call.status === "outgoing"}
                />
                <CallSummary call={call} />
              </Column>
            </ScrollView>
            <Column style={styles.controls}>
              <CallControls call={call} />
              <ReportButton peer={call.peer} />
            </Column>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.night },
  content: (topInset: number, bottomInset: number) => ({
    flex: 1,
    paddingTop: topInset + spacing.sm,
    paddingBottom: bottomInset + spacing.md,
    paddingHorizontal: spacing.lg,
  }),
  summary: { padding: spacing.lg },
  controls: { paddingHorizontal: spacing.sm },
}));
