import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "i18next";
import { FormProvider, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ProfileFields } from "@/components/profile/ProfileFields";
import { profileFormSchema } from "@/components/profile/profileForm";
import { Card } from "@/components/ui/Card";
import { Checkbox } from "@/components/ui/Checkbox";
import { FieldError } from "@/components/ui/Field";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { Text } from "@/components/ui/Text";
import { useCreateProfile } from "@/hooks/profile/useAccount";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useOpenWebPage } from "@/hooks/useOpenWebPage";
import type { ScreenProps } from "@/navigation/params";

const formSchema = profileFormSchema.extend({
  termsAccepted: z.boolean().refine(Boolean, { error: () => t("profile.setup.termsRequired") }),
});

export function ProfileSetupScreen({ route }: ScreenProps<"ProfileSetup">) {
  const { t } = useTranslation();
  const createProfile = useCreateProfile();
  const openWebPage = useOpenWebPage();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { alias: "", bio: "", interests: [], publicInterests: [], termsAccepted: false },
  });
  const { field: terms, fieldState: termsState } = useController({
    control: form.control,
    name: "termsAccepted",
  });
  const submit = useFormSubmit(form, (values) =>
    createProfile.mutateAsync({
      ...values,
      termsAccepted: true,
      birthDate: route.params.birthDate,
    }),
  );
  useDiscardGuard(form.formState);

  const footer = (
    <SubmitButton
      control={form.control}
      label={t("profile.setup.submit")}
      isLongForm
      onPress={submit}
    />
  );

  return (
    <Screen title={t("profile.setup.title")}>
      <ScrollBody footer={footer}>
        <Text variant="display" role="heading">
          {t("profile.setup.heading")}
        </Text>
        <Text color="textMuted">{t("profile.setup.explanation")}</Text>
        <FormProvider {...form}>
          <ProfileFields />
        </FormProvider>
        <Card>
          <Text variant="quote">{t("profile.setup.rules")}</Text>
          <ListRow
            icon="file-text"
            title={t("profile.setup.readTerms")}
            onPress={() => openWebPage("/terms")}
          />
          <Checkbox
            label={t("profile.setup.acceptTerms")}
            isChecked={terms.value}
            onChange={terms.onChange}
          />
          <FieldError message={termsState.error?.message} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
