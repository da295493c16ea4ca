import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Callout } from "@/components/ui/Callout";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { AvailabilityCard } from "@/components/voicemail/AvailabilityCard";
import {
  formatRange,
  formatWeekday,
  groupSlots,
  isOvernight,
} from "@/components/voicemail/weeklySlots";
import { useAvailability } from "@/hooks/voicemail/useAvailability";
import type { Availability } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";

function ScheduleEditor({ availability }: { availability: Availability }) {
  const { t } = useTranslation();
  const { callMode, slots } = availability;
  const isOffline = useIsOffline();
  const navigation = useNavigation();

  return (
    <ScrollBody>
      <AvailabilityCard availability={availability} />
      <Section title={t("voicemail.availability.weeklyTimes")} />
      {callMode !== "scheduled" && <Callout message={t("voicemail.availability.inactive")} />}
      {slots.length > 0 && (
        <Card padding="md">
          {groupSlots(slots).map((group) => (
            <ListRow
              key={`${group.startMin}-${group.endMin}`}
              icon={isOvernight(group) ? "moon" : "clock"}
              title={group.weekdays.map((weekday) => formatWeekday(weekday, "EEE")).join(", ")}
              subtitle={formatRange(group)}
              onPress={isOffline ? undefined : () => navigation.navigate("SlotEditor", group)}
            />
          ))}
        </Card>
      )}
      <Button
        label={t("voicemail.availability.add")}
        icon="plus"
        tone="secondary"
        isDisabled={isOffline}
        onPress={() => navigation.navigate("SlotEditor")}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t(isOffline ? "common.offline.actionDisabled" : "voicemail.availability.privacy")}
      </Text>
    </ScrollBody>
  );
}

export function CallScheduleScreen() {
  const { t } = useTranslation();
  const query = useAvailability();
  return (
    <Screen title={t("voicemail.availability.screenTitle")}>
      <QueryView query={query}>
        {(availability) => <ScheduleEditor availability={availability} />}
      </QueryView>
    </Screen>
  );
}
