import { useTranslation } from "react-i18next";

import { useProfile } from "@/hooks/profile/useAccount";

import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

/** Says whether the signal is on, and exactly what it shows to others. */
export function SignalSummary({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const state = isActive ? "on" : "off";
  return (
    <Column gap="xs">
      <Text variant="title" align="center" role="heading" aria-live="polite">
        {t(`signal.${state}.title`)}
      </Text>
      {profile && (
        <Text variant="caption" color="textMuted" align="center">
          {t(`signal.${state}.audience`)}{" "}
          <Text variant="captionStrong">
            {[profile.alias, ...profile.publicInterests.map((name) => t(`interests.${name}`))].join(
              " · ",
            )}
          </Text>
          {"\n"}
          {t(`signal.${state}.hint`)}
        </Text>
      )}
    </Column>
  );
}
