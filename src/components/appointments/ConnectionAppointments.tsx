import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { appointmentKindValues } from "@/services/generated/api";

import { AppointmentList } from "./AppointmentList";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";

const KIND_ICONS = { call: "calendar", meeting: "coffee" } as const;

export function ConnectionAppointments({ connectionId }: { connectionId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Card padding="md">
        {appointmentKindValues.map((kind) => (
          <ListRow
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(`appointments.propose.${kind}`)}
            onPress={() => navigation.navigate("AppointmentEditor", { connectionId, kind })}
          />
        ))}
      </Card>
      <AppointmentList connectionId={connectionId} />
    </>
  );
}
