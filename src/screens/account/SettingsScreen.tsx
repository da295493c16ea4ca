import Constants from "expo-constants";
import { useTranslation } from "react-i18next";

import { AccountActions } from "@/components/account/AccountActions";
import { RadiusControl } from "@/components/area/RadiusControl";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { useSignOutOtherDevices } from "@/hooks/account/useAccountActions";
import { useProfile } from "@/hooks/profile/useAccount";
import { useOpenWebPage } from "@/hooks/useOpenWebPage";
import type { ScreenProps } from "@/navigation/params";
import { showDialog } from "@/stores/dialog.store";
import { THEME_CHOICES, useThemeStore } from "@/stores/theme.store";
import { showToast } from "@/stores/toast.store";

const WEB_PAGES = [
  { name: "support", path: "/support", icon: "life-buoy" },
  { name: "terms", path: "/terms", icon: "file-text" },
  { name: "privacy", path: "/privacy", icon: "lock" },
  { name: "childSafety", path: "/child-safety", icon: "shield" },
] as const;

function OtherDevicesRow() {
  const { t } = useTranslation();
  const signOutOtherDevices = useSignOutOtherDevices();

  function confirmSigningOutOthers() {
    const onSuccess = () => showToast(t("account.settings.otherDevicesDone"));
    showDialog({
      title: t("account.settings.otherDevices"),
      message: t("account.settings.otherDevicesMessage"),
      actions: [
        {
          label: t("account.settings.otherDevices"),
          tone: "danger",
          onPress: () => signOutOtherDevices.mutate(undefined, { onSuccess }),
        },
      ],
    });
  }

  return (
    <ListRow
      icon="smartphone"
      title={t("account.settings.otherDevices")}
      onPress={confirmSigningOutOthers}
    />
  );
}

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const profile = useProfile();
  const themeChoice = useThemeStore((state) => state.choice);

  const openWebPage = useOpenWebPage();
  if (!profile) return null;

  return (
    <Screen title={t("account.settings.title")}>
      <ScrollBody>
        <Card>
          <ListRow
            icon="user"
            title={t("profile.edit.open")}
            subtitle={t("account.settings.signedInAs", { identifier: profile.identifier })}
            onPress={() => navigation.navigate("ProfileEdit")}
          />
          <ListRow
            icon="phone"
            title={t("account.settings.calls")}
            subtitle={t(`account.settings.callModes.${profile.callMode}`)}
            onPress={() => navigation.navigate("CallSchedule")}
          />
          <ListRow
            icon="slash"
            title={t("account.settings.blocked")}
            onPress={() => navigation.navigate("BlockedMembers")}
          />
        </Card>
        <Section title={t("feed.area.radius")}>
          <RadiusControl />
        </Section>
        <Section title={t("account.settings.appearance")}>
          <SegmentedControl
            label={t("account.settings.appearance")}
            options={THEME_CHOICES.map((value) => ({
              value,
              label: t(`account.settings.themes.${value}`),
            }))}
            value={themeChoice}
            onChange={(choice) => useThemeStore.setState({ choice })}
          />
        </Section>
        <Section title={t("account.settings.data")}>
          <Card>
            <OtherDevicesRow />
            <AccountActions />
          </Card>
        </Section>
        <Section title={t("account.settings.help")}>
          <Card>
            {WEB_PAGES.map(({ name, path, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                tone="neutral"
                title={t(`account.settings.${name}`)}
                onPress={() => openWebPage(path)}
              />
            ))}
          </Card>
        </Section>
        <Text variant="caption" color="textMuted" align="center">
          {t("account.settings.version", { version: Constants.expoConfig?.version ?? "" })}
          {"\n"}
          {t("feed.area.credit")}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
