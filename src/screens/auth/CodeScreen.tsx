import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "i18next";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/ui/Button";
import { FormError, FormTextField } from "@/components/ui/FormFields";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import { useRequestCode, useVerifyCode } from "@/hooks/auth/useSignIn";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import type { ScreenProps } from "@/navigation/params";
import { describeError, isTransientError } from "@/services/errors";
import { showToast } from "@/stores/toast.store";

const CODE_LENGTH = 6;

function isComplete(code: string): boolean {
  return code.match(/\p{Nd}/gu)?.length === CODE_LENGTH;
}

const formSchema = z.object({
  code: z.string().refine(isComplete, { error: () => t("auth.code.incomplete") }),
});

export function CodeScreen({ route }: ScreenProps<"Code">) {
  const { t } = useTranslation();
  const { identifier } = route.params;
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });
  const submit = useFormSubmit(form, ({ code }) => verifyCode.mutateAsync({ identifier, code }));

  function changeCode(code: string) {
    form.setValue("code", code);
    form.clearErrors();
    if (isComplete(code) && !verifyCode.isPending) submit();
  }

  function resendCode() {
    form.reset();
    requestCode.mutate(identifier, {
      onSuccess: () => showToast(t("auth.code.resent")),
      onError: (error) => form.setError("root", { message: describeError(error) }),
    });
  }

  return (
    <Screen title={t("auth.code.title")}>
      <ScrollBody>
        <Text variant="display" role="heading">
          {t("auth.code.heading")}
        </Text>
        <Text color="textMuted">{t("auth.code.sentTo", { identifier })}</Text>
        <FormTextField
          control={form.control}
          name="code"
          label={t("auth.code.label")}
          variant="monoLarge"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onChangeText={changeCode}
          onSubmitEditing={submit}
        />
        <FormError control={form.control} />
        <Button
          label={t(isTransientError(verifyCode.error) ? "common.retry" : "auth.code.submit")}
          isBusy={verifyCode.isPending}
          onPress={submit}
        />
        <Button
          label={t("auth.code.resend")}
          tone="plain"
          isBusy={requestCode.isPending}
          onPress={resendCode}
        />
      </ScrollBody>
    </Screen>
  );
}
