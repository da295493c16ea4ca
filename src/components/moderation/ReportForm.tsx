import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { ReportSubject } from "@/hooks/moderation/useReportMenu";
import { useSendReport } from "@/hooks/moderation/useSendReport";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { reportReasonValues } from "@/services/generated/api";
import { limits } from "@/services/generated/limits";
import { createTextSchema } from "@/utils/validation";

import { ReasonPicker } from "./ReasonPicker";
import { Checkbox } from "../ui/Checkbox";
import { FormTextField } from "../ui/FormFields";
import { ScrollBody } from "../ui/ScrollBody";
import { Section } from "../ui/Section";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";

const formSchema = z.object({
  reason: z.enum(reportReasonValues),
  details: createTextSchema(limits.ReportInput.details),
  shouldBlock: z.boolean(),
});

interface ReportFormProps {
  subject: ReportSubject;
  canBlock: boolean;
  onSent: (result: { hasBlocked: boolean }) => void;
}

export function ReportForm({ subject, canBlock, onSent }: ReportFormProps) {
  const { t } = useTranslation();
  const { targetType, targetId, alias } = subject;
  const sendReport = useSendReport();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { details: "", shouldBlock: false },
  });
  const { control } = form;
  const { dirtyFields, isSubmitting } = form.formState;
  const reason = useController({ control, name: "reason" }).field;
  const shouldBlock = useController({ control, name: "shouldBlock" }).field;
  useDiscardGuard({ isDirty: Boolean(dirtyFields.details), isSubmitting });

  const submit = useFormSubmit(form, async (values) => {
    await sendReport.mutateAsync({ targetType, targetId, ...values });
    onSent({ hasBlocked: values.shouldBlock });
  });

  const footer = (
    <SubmitButton
      control={control}
      label={t("moderation.report.send")}
      isLongForm
      disabledReason={reason.value ? undefined : t("moderation.report.chooseReason")}
      onPress={submit}
    />
  );

  return (
    <ScrollBody footer={footer}>
      <Text variant="title" role="heading">
        {t(`moderation.report.heading.${targetType}`, { alias })}
      </Text>
      <Text color="textMuted">{t("moderation.report.intro", { alias })}</Text>
      <Section title={t("moderation.report.reason")}>
        <ReasonPicker value={reason.value} onChange={reason.onChange} />
      </Section>
      <FormTextField
        control={control}
        name="details"
        isWrapping
        label={t("moderation.report.details")}
        limit={limits.ReportInput.details.maxLength}
        variant="prose"
      />
      {canBlock && (
        <Checkbox
          label={t("moderation.report.alsoBlock", { alias })}
          isChecked={shouldBlock.value}
          onChange={shouldBlock.onChange}
        />
      )}
    </ScrollBody>
  );
}
