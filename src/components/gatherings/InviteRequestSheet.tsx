import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useRequestInvite } from "@/hooks/gatherings/useGatheringActions";
import { useRulesCheckbox } from "@/hooks/gatherings/useRulesCheckbox";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import type { PublicGathering } from "@/services/generated/api";
import { limits } from "@/services/generated/limits";
import { showToast } from "@/stores/toast.store";
import { createTextSchema } from "@/utils/validation";

import { HouseRules } from "./HouseRules";
import { Checkbox } from "../ui/Checkbox";
import { FormTextField } from "../ui/FormFields";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";

const formSchema = z.object({ note: createTextSchema(limits.InviteRequest.note) });

interface InviteRequestSheetProps {
  gathering: PublicGathering;
  onClose: () => void;
}

export function InviteRequestSheet({ gathering, onClose }: InviteRequestSheetProps) {
  const { t } = useTranslation();
  const { rulesVersion } = gathering;
  const requestInvite = useRequestInvite(gathering.id);
  const rulesCheckbox = useRulesCheckbox(rulesVersion);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { note: "" } });
  const submit = useFormSubmit(form, async ({ note }) => {
    await requestInvite.mutateAsync({ note, rulesAccepted: true, rulesVersion });
    showToast(t("gatherings.request.sent"));
    onClose();
  });

  return (
    <Sheet
      title={t("gatherings.request.title", { alias: gathering.host?.alias ?? "" })}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <HouseRules rules={gathering.rules} />
      <FormTextField
        control={form.control}
        name="note"
        label={t("gatherings.request.note")}
        limit={limits.InviteRequest.note.maxLength}
        variant="prose"
        isWrapping
      />
      <Checkbox {...rulesCheckbox} />
      <SubmitButton
        control={form.control}
        label={t("gatherings.requestInvite")}
        disabledReason={rulesCheckbox.isChecked ? undefined : t("gatherings.request.acceptFirst")}
        onPress={submit}
      />
      {rulesCheckbox.isChecked && (
        <Text variant="caption" color="textMuted" align="center">
          {t("gatherings.detail.addressHidden")}
        </Text>
      )}
    </Sheet>
  );
}
