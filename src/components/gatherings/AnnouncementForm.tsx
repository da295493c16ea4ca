import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useCreateAnnouncement } from "@/hooks/gatherings/useAnnouncements";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { limits } from "@/services/generated/limits";
import { showToast } from "@/stores/toast.store";
import { createTextSchema } from "@/utils/validation";

import { FormTextField } from "../ui/FormFields";
import { SubmitButton } from "../ui/SubmitButton";

const formSchema = z.object({ body: createTextSchema(limits.AnnouncementInput.body) });

export function AnnouncementForm({ gatheringId }: { gatheringId: string }) {
  const { t } = useTranslation();
  const createAnnouncement = useCreateAnnouncement(gatheringId);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { body: "" } });
  const submit = useFormSubmit(form, async ({ body }) => {
    await createAnnouncement.mutateAsync(body);
    showToast(t("hosting.announcements.sent"));
    form.reset();
  });
  useDiscardGuard(form.formState);

  return (
    <>
      <FormTextField
        control={form.control}
        name="body"
        label={t("hosting.announcements.field")}
        hint={t("hosting.announcements.hint")}
        limit={limits.AnnouncementInput.body.maxLength}
        variant="prose"
        multiline
      />
      <SubmitButton
        control={form.control}
        label={t("hosting.announcements.send")}
        icon="send"
        onPress={submit}
      />
    </>
  );
}
