import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSaveGathering } from "@/hooks/gatherings/useGatheringActions";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import type { GatheringDetail } from "@/services/generated/api";
import { showToast } from "@/stores/toast.store";

import { AboutFields } from "./AboutFields";
import { convertToInput, gatheringFormSchema, type GatheringFormValues } from "./gatheringForm";
import { GuestFields } from "./GuestFields";
import { PastGuestsField } from "./PastGuestsField";
import { RuleFields } from "./RuleFields";
import { ScheduleFields } from "./ScheduleFields";
import { VenueFields } from "./VenueFields";
import { ScrollBody } from "../../ui/ScrollBody";
import { SubmitButton } from "../../ui/SubmitButton";

interface GatheringFormProps {
  /** Undefined for a new gathering. */
  gatheringId?: string;
  /** The gathering that a new one duplicates. */
  source?: GatheringDetail;
  initialValues: GatheringFormValues;
  onSaved: (gathering: GatheringDetail) => void;
  children?: ReactNode;
}

export function GatheringForm({
  gatheringId,
  source,
  initialValues,
  onSaved,
  children,
}: GatheringFormProps) {
  const { t } = useTranslation();
  const save = useSaveGathering({ gatheringId, sourceId: source?.id });
  const form = useForm({
    resolver: zodResolver(gatheringFormSchema),
    defaultValues: initialValues,
  });
  const submit = useFormSubmit(form, async (values) => {
    const gathering = await save.mutateAsync(convertToInput(values));
    showToast(t(gatheringId ? "gatherings.editor.saved" : "gatherings.editor.published"));
    onSaved(gathering);
  });
  useDiscardGuard(form.formState);

  const footer = (
    <SubmitButton
      control={form.control}
      label={t(gatheringId ? "common.save" : "gatherings.editor.publish")}
      isLongForm
      onPress={submit}
    />
  );

  return (
    <FormProvider {...form}>
      <ScrollBody footer={footer}>
        {source && <PastGuestsField source={source} />}
        <AboutFields gatheringId={gatheringId ?? ""} />
        <ScheduleFields />
        <VenueFields />
        <RuleFields />
        <GuestFields />
        {children}
      </ScrollBody>
    </FormProvider>
  );
}
