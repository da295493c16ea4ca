import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ContactFields } from "@/components/safety/ContactFields";
import { GatheringPicker } from "@/components/safety/GatheringPicker";
import { MeetingFields } from "@/components/safety/MeetingFields";
import {
  convertMeetingToFormValues,
  convertToPlanInput,
  safetyPlanFormSchema,
  type SafetyPlanFormValues,
} from "@/components/safety/safetyPlanForm";
import { Button } from "@/components/ui/Button";
import { Callout } from "@/components/ui/Callout";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { useHasOpenSafetyPlan } from "@/hooks/safety/useHasOpenSafetyPlan";
import { useCreateSafetyPlan } from "@/hooks/safety/useSafetyPlanActions";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import type { ScreenProps, StackParams } from "@/navigation/params";
import { useAreaStore } from "@/stores/area.store";
import { getServerNow } from "@/stores/clock.store";
import { useSafetyStore } from "@/stores/safety.store";
import { showToast } from "@/stores/toast.store";

const EMPTY_CONTACT = { contactName: "", contactPhone: "", memberName: "" };

function createInitialValues(meeting: StackParams["SafetyPlanEditor"]): SafetyPlanFormValues {
  const startAt = new Date(getServerNow()).toISOString();
  return {
    ...convertMeetingToFormValues(meeting ?? { who: "", where: "", startAt }),
    ...(useSafetyStore.getState().lastContact ?? EMPTY_CONTACT),
    localityId: useAreaStore.getState().area?.locality.id ?? null,
  };
}

export function SafetyPlanEditorScreen({ route, navigation }: ScreenProps<"SafetyPlanEditor">) {
  const { t } = useTranslation();
  const create = useCreateSafetyPlan();
  const hasOtherPlan = useHasOpenSafetyPlan() && create.isIdle;
  const [initialValues] = useState(() => createInitialValues(route.params));
  const form = useForm({
    resolver: zodResolver(safetyPlanFormSchema),
    defaultValues: initialValues,
  });
  const submit = useFormSubmit(form, async (values) => {
    const { contactName } = await create.mutateAsync(convertToPlanInput(values));
    showToast(t("safety.editor.armed", { contactName }));
    navigation.popTo("SafetyKit");
  });
  useDiscardGuard(form.formState);

  const footer = hasOtherPlan ? (
    <>
      <Callout tone="warning" icon="shield" message={t("errors.safety_plan_exists")} />
      <Button label={t("safety.editor.showPlan")} onPress={() => navigation.push("SafetyKit")} />
    </>
  ) : (
    <SubmitButton
      control={form.control}
      label={t("safety.editor.submit")}
      isLongForm
      onPress={submit}
    />
  );

  return (
    <Screen title={t("safety.editor.title")}>
      <FormProvider {...form}>
        <ScrollBody footer={footer}>
          {!route.params && <GatheringPicker />}
          <MeetingFields />
          <ContactFields />
        </ScrollBody>
      </FormProvider>
    </Screen>
  );
}
