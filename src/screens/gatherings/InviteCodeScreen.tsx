import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Scene } from "@/components/art/Scene";
import { FormTextField } from "@/components/ui/FormFields";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Column } from "@/components/ui/Stack";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { Text } from "@/components/ui/Text";
import { useRedeemInviteCode } from "@/hooks/gatherings/useInvitations";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import type { ScreenProps } from "@/navigation/params";
import { limits } from "@/services/generated/limits";
import { createTextSchema } from "@/utils/validation";

const formSchema = z.object({ code: createTextSchema(limits.InviteCodeInput.code) });

/** A code that came from a link is submitted at once, and stays in the field if that fails. */
export function InviteCodeScreen({ route, navigation }: ScreenProps<"InviteCode">) {
  const { t } = useTranslation();
  const linkCode = route.params?.code;
  const redeem = useRedeemInviteCode();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: "" } });
  const submit = useFormSubmit(form, async ({ code }) => {
    const gathering = await redeem.mutateAsync(code);
    navigation.replace("Gathering", { gatheringId: gathering.id });
  });

  const submitCode = useEffectEvent((code: string) => {
    form.setValue("code", code);
    submit();
  });
  useEffect(() => {
    if (linkCode) submitCode(linkCode);
  }, [linkCode]);

  const footer = (
    <SubmitButton control={form.control} label={t("hosting.inviteCode.open")} onPress={submit} />
  );

  return (
    <Screen title={t("hosting.inviteCode.title")}>
      <ScrollBody footer={footer}>
        <Column gap="sm" align="center">
          <Scene name="letter" />
          <Text variant="title" align="center" role="heading">
            {t("hosting.inviteCode.heading")}
          </Text>
          <Text color="textMuted" align="center">
            {t("hosting.inviteCode.message")}
          </Text>
        </Column>
        <FormTextField
          control={form.control}
          name="code"
          label={t("hosting.inviteCode.field")}
          placeholder={t("hosting.inviteCode.placeholder")}
          variant="mono"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      </ScrollBody>
    </Screen>
  );
}
