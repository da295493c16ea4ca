import { useState } from "react";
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
import { SlotSheet } from "@/components/voicemail/SlotSheet";
import {
  formatRange,
  formatWeekday,
  groupSlots,
  isOvernight,
  type SlotGroup,
} from "@/components/voicemail/weeklySlots";
import { useAvailability } from "@/hooks/voicemail/useAvailability";
import type { Availability } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";

function ScheduleEditor({ availability }: { availability: Availability }) {
  const { t } = useTranslation();
  const { callMode, slots } = availability;
  const isOffline = useIsOffline();
  const [sheet, setSheet] = useState<{ group?: SlotGroup } | null>(null);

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
              onPress={isOffline ? undefined : () => setSheet({ group })}
            />
          ))}
        </Card>
      )}
      <Button
        label={t("voicemail.availability.add")}
        icon="plus"
        tone="secondary"
        isDisabled={isOffline}
        onPress={() => setSheet({})}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t(isOffline ? "common.offline.actionDisabled" : "voicemail.availability.privacy")}
      </Text>
      {sheet && <SlotSheet slots={slots} group={sheet.group} onClose={() => setSheet(null)} />}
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
