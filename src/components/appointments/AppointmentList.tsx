import { useTranslation } from "react-i18next";

import { useAppointments } from "@/hooks/appointments/useAppointments";
import { useServerNow } from "@/hooks/useServerNow";
import type { AppointmentDetail } from "@/services/generated/api";

import { AppointmentCard } from "./AppointmentCard";
import { NotificationPermissionCard } from "../notifications/NotificationPermissionCard";
import { Button } from "../ui/Button";
import { NextPageButton } from "../ui/NextPageButton";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";

/** Repeats the server's rule, for a cached list that has aged. */
function isCurrent({ state, startAt, endAt }: AppointmentDetail, now: number): boolean {
  return Date.parse(state === "accepted" ? endAt : startAt) > now;
}

/** A section inside another screen's scrolling content. Renders nothing when it is empty. */
export function AppointmentList({ connectionId }: { connectionId?: string }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const query = useAppointments(connectionId);

  if (query.data === undefined) {
    if (!query.error) return null;
    return (
      <Section title={t("appointments.sectionTitle")}>
        <Text color="textMuted">{t("appointments.loadFailed")}</Text>
        <Button
          label={t("common.retry")}
          tone="secondary"
          isCompact
          onPress={() => void query.refetch()}
        />
      </Section>
    );
  }

  const appointments = query.data.filter((appointment) => isCurrent(appointment, now));
  if (appointments.length === 0) return null;
  const hasReminders = appointments.some(({ state }) => state === "accepted");
  return (
    <Section title={t("appointments.sectionTitle")}>
      {appointments.map((appointment) => (
        <AppointmentCard key={appointment.id} appointment={appointment} />
      ))}
      <NextPageButton query={query} />
      {hasReminders && <NotificationPermissionCard />}
    </Section>
  );
}
