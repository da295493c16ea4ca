import { useTranslation } from "react-i18next";

import { useEmergencyNumber } from "@/hooks/safety/useEmergencyNumber";
import { openDialer } from "@/services/telephony";

import { Button } from "../ui/Button";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

export function EmergencyCallButton({ isOnNight = false }: { isOnNight?: boolean }) {
  const { t } = useTranslation();
  const emergencyNumber = useEmergencyNumber();
  return (
    <Column gap="xs">
      <Button
        label={t("safety.emergencyCall")}
        icon="phone"
        tone={isOnNight ? "nightDanger" : "danger"}
        onPress={() => openDialer(emergencyNumber)}
      />
      <Text
        variant="caption"
        color={isOnNight ? "onNightMuted" : "textMuted"}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {t("safety.emergencyHint", { number: emergencyNumber })}
      </Text>
    </Column>
  );
}
