import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useRequestInvite } from "@/hooks/gatherings/useGatheringActions";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import type { PublicGathering } from "@/services/generated/api";
import { limits } from "@/services/generated/limits";
import { showToast } from "@/stores/toast.store";
import { createTextSchema } from "@/utils/validation";

import { HouseRules } from "./HouseRules";
import { Button } from "../ui/Button";
import { Checkbox } from "../ui/Checkbox";
import { FormError, FormTextField } from "../ui/FormFields";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

const formSchema = z.object({ note: createTextSchema(limits.InviteRequest.note) });

export function InviteRequestSheet({
  gathering,
  onClose,
}: {
  gathering: PublicGathering;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { rulesVersion } = gathering;
  const requestInvite = useRequestInvite(gathering.id);
  // Holding the version unticks the box if the rules change while the sheet is open.
  const [acceptedVersion, setAcceptedVersion] = useState<number | null>(null);
  const isAccepted = acceptedVersion === rulesVersion;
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
      <Checkbox
        label={t("gatherings.request.accept")}
        isChecked={isAccepted}
        onChange={(isChecked) => setAcceptedVersion(isChecked ? rulesVersion : null)}
      />
      <FormError control={form.control} />
      <Button
        label={t("gatherings.requestInvite")}
        isDisabled={!isAccepted}
        isBusy={requestInvite.isPending}
        onPress={submit}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t(isAccepted ? "gatherings.detail.addressHidden" : "gatherings.request.acceptFirst")}
      </Text>
    </Sheet>
  );
}
