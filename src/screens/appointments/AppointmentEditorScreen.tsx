import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppointmentFields } from "@/components/appointments/AppointmentFields";
import {
  createAppointmentSchema,
  EMPTY_APPOINTMENT_FORM,
} from "@/components/appointments/appointmentForm";
import { ReportMenuButton } from "@/components/moderation/ReportMenuButton";
import { Avatar } from "@/components/ui/Avatar";
import { Callout } from "@/components/ui/Callout";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Row } from "@/components/ui/Stack";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { Text } from "@/components/ui/Text";
import { useProposeAppointment } from "@/hooks/appointments/useAppointments";
import { useCallModeNote } from "@/hooks/appointments/useCallModeNote";
import { useConnection } from "@/hooks/connections/useConnections";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import type { ScreenProps } from "@/navigation/params";
import type { AppointmentKind } from "@/services/generated/api";
import { showToast } from "@/stores/toast.store";

interface AppointmentFormProps {
  connectionId: string;
  alias: string;
  kind: AppointmentKind;
}

function AppointmentForm({ connectionId, alias, kind }: AppointmentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const modeNote = useCallModeNote(kind, alias);
  const propose = useProposeAppointment();
  const form = useForm({
    resolver: zodResolver(createAppointmentSchema(kind)),
    defaultValues: EMPTY_APPOINTMENT_FORM,
  });
  useDiscardGuard(form.formState);

  const submit = useFormSubmit(form, async (values) => {
    await propose.mutateAsync({ ...values, connectionId });
    showToast(t("appointments.editor.sent", { alias }));
    navigation.goBack();
  });

  const footer = (
    <SubmitButton control={form.control} label={t("appointments.editor.send")} onPress={submit} />
  );
  return (
    <ScrollBody footer={footer}>
      <Row>
        <Avatar alias={alias} />
        <Text color="textMuted">{t(`appointments.editor.intro.${kind}`, { alias })}</Text>
      </Row>
      {modeNote && <Callout icon="phone" tone="warning" message={modeNote} />}
      <FormProvider {...form}>
        <AppointmentFields kind={kind} />
      </FormProvider>
    </ScrollBody>
  );
}

export function AppointmentEditorScreen({ route }: ScreenProps<"AppointmentEditor">) {
  const { t } = useTranslation();
  const { connectionId, kind } = route.params;
  const connection = useConnection(connectionId);
  const member = connection.data?.profile;
  const action = member && (
    <ReportMenuButton targetType="user" targetId={member.id} alias={member.alias} tone="surface" />
  );
  return (
    <Screen title={t(`appointments.editor.title.${kind}`)} action={action}>
      <QueryView query={connection}>
        {({ profile }) => (
          <AppointmentForm connectionId={connectionId} alias={profile.alias} kind={kind} />
        )}
      </QueryView>
    </Screen>
  );
}
