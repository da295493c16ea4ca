import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { GlowingLamp } from "@/components/phoneAway/GlowingLamp";
import { EmergencyCallButton } from "@/components/safety/EmergencyCallButton";
import { NightLayout } from "@/components/safety/NightLayout";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import type { ScreenProps } from "@/navigation/params";
import { endPhoneAway, usePhoneAwayStore } from "@/stores/phoneAway.store";
import { showToast } from "@/stores/toast.store";
import { formatTime } from "@/utils/dates";

export function PhoneAwayScreen({ navigation }: ScreenProps<"PhoneAway">) {
  const { t } = useTranslation();
  const session = usePhoneAwayStore((state) => state.session);
  const isFocused = useIsFocused();

  // The mode and this screen end together, so the app is never muted without showing it.
  useEffect(() => navigation.addListener("beforeRemove", endPhoneAway), [navigation]);
  useEffect(() => {
    // `navigation.isFocused()` is already false when this screen's own removal ended the mode.
    if (!session && isFocused && navigation.isFocused()) navigation.goBack();
  }, [session, isFocused, navigation]);

  function leaveGathering() {
    endPhoneAway();
    navigation.popTo("Tabs");
    showToast(t("phoneAway.left"));
  }

  return (
    <NightLayout>
      <Row justify="flex-end" style={styles.header}>
        <IconButton
          icon="shield"
          label={t("common.safetyKit")}
          tone="night"
          onPress={() => navigation.navigate("SafetyKit")}
        />
      </Row>
      <Column align="center" justify="center" style={styles.message}>
        <GlowingLamp />
        <Text variant="display" color="onNight" role="heading" align="center">
          {t("phoneAway.heading")}
        </Text>
        {session && (
          <Text variant="quote" color="onNightMuted" align="center">
            {t("phoneAway.message", {
              title: session.title,
              time: formatTime(session.endAt, session.timeZone),
            })}
          </Text>
        )}
      </Column>
      <EmergencyCallButton isOnNight />
      <Column gap="sm">
        <Button label={t("phoneAway.exit")} tone="night" onPress={endPhoneAway} />
        <Button label={t("phoneAway.leave")} tone="nightPlain" onPress={leaveGathering} />
      </Column>
    </NightLayout>
  );
}

const styles = StyleSheet.create({ header: { zIndex: 1 }, message: { flexGrow: 1 } });
