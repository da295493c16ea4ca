import { zodResolver } from "@hookform/resolvers/zod";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ProfileFields } from "@/components/profile/ProfileFields";
import { profileFormSchema } from "@/components/profile/profileForm";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { useProfile, useUpdateProfile } from "@/hooks/profile/useAccount";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import type { ScreenProps } from "@/navigation/params";
import { showToast } from "@/stores/toast.store";

export function ProfileEditScreen({ navigation }: ScreenProps<"ProfileEdit">) {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const form = useForm({ resolver: zodResolver(profileFormSchema), defaultValues: profile });
  const submit = useFormSubmit(form, async (values) => {
    await updateProfile.mutateAsync(values);
    showToast(t("profile.edit.saved"));
    navigation.goBack();
  });
  useDiscardGuard(form.formState);

  const footer = (
    <SubmitButton control={form.control} label={t("common.save")} isLongForm onPress={submit} />
  );

  return (
    <Screen title={t("profile.edit.title")}>
      <ScrollBody footer={footer}>
        <FormProvider {...form}>
          <ProfileFields />
        </FormProvider>
      </ScrollBody>
    </Screen>
  );
}
