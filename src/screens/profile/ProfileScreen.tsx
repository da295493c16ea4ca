import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ProfileCard } from "@/components/profile/ProfileCard";
import { TabLayout } from "@/components/shell/TabLayout";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import { useUnreadNotificationCount } from "@/hooks/notifications/useUnreadNotificationCount";
import { useProfile } from "@/hooks/profile/useAccount";

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const unreadCount = useUnreadNotificationCount();
  if (!profile) return null;

  return (
    <TabLayout title={t("common.tabs.Profile")}>
      <ScrollBody>
        <ProfileCard profile={profile}>
          <Text variant="caption" color="textMuted" align="center">
            {t("profile.tab.publicNote")}
          </Text>
          <Button
            label={t("profile.edit.open")}
            icon="edit-2"
            tone="secondary"
            isCompact
            onPress={() => navigation.navigate("ProfileEdit")}
          />
        </ProfileCard>
        <Card>
          <ListRow
            icon="bell"
            title={t("profile.tab.notices")}
            onPress={() => navigation.navigate("Inbox")}
            badgeCount={unreadCount}
          />
          <ListRow
            icon="edit-3"
            title={t("profile.tab.listings")}
            onPress={() => navigation.navigate("MyListings")}
          />
          <ListRow
            icon="settings"
            title={t("profile.tab.settings")}
            onPress={() => navigation.navigate("Settings")}
          />
        </Card>
      </ScrollBody>
    </TabLayout>
  );
}
