import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { SlotFields } from "@/components/voicemail/SlotFields";
import {
  convertGroupToFormValues,
  convertToSlots,
  createSlotFormSchema,
} from "@/components/voicemail/slotForm";
import { hasSameRange, type SlotGroup } from "@/components/voicemail/weeklySlots";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useAvailability, useReplaceWeeklySlots } from "@/hooks/voicemail/useAvailability";
import type { ScreenProps } from "@/navigation/params";
import { describeError } from "@/services/errors";
import type { WeeklySlot } from "@/services/generated/api";

function SlotForm({ slots, group }: { slots: WeeklySlot[]; group?: SlotGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const replaceSlots = useReplaceWeeklySlots();
  const otherSlots = slots.filter((slot) => !group || !hasSameRange(slot, group));
  const form = useForm({
    resolver: zodResolver(createSlotFormSchema(otherSlots.length)),
    defaultValues: convertGroupToFormValues(group),
  });
  const { isDirty, isSubmitting } = form.formState;
  const isSaving = isSubmitting || replaceSlots.isPending;
  useDiscardGuard({ isDirty, isSubmitting: isSaving });

  const submit = useFormSubmit(form, async (values) => {
    await replaceSlots.mutateAsync([...otherSlots, ...convertToSlots(values)]);
    navigation.goBack();
  });

  function removeGroup() {
    replaceSlots.mutate(otherSlots, {
      onSuccess: () => navigation.goBack(),
      onError: (error) => form.setError("root", { message: describeError(error) }),
    });
  }

  const footer = (
    <>
      <SubmitButton
        control={form.control}
        label={t("voicemail.availability.saveSlot")}
        onPress={submit}
      />
      {group && (
        <Button
          label={t("voicemail.availability.removeSlot")}
          tone="danger"
          isDisabled={isSaving}
          onPress={removeGroup}
        />
      )}
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <SlotFields control={form.control} otherSlots={otherSlots} />
    </ScrollBody>
  );
}

export function SlotEditorScreen({ route }: ScreenProps<"SlotEditor">) {
  const { t } = useTranslation();
  const query = useAvailability();
  const group = route.params;
  return (
    <Screen title={t(`voicemail.availability.editorTitle.${group ? "edit" : "add"}`)}>
      <QueryView query={query}>{({ slots }) => <SlotForm slots={slots} group={group} />}</QueryView>
    </Screen>
  );
}
