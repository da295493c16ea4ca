import { zodResolver } from "@hookform/resolvers/zod";
import { differenceInYears } from "date-fns/differenceInYears";
import { parseISO } from "date-fns/parseISO";
import { t } from "i18next";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/ui/Button";
import { FormDateTimeField, FormError } from "@/components/ui/FormFields";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import { useSignOut } from "@/hooks/auth/useSignIn";
import { useCheckAge } from "@/hooks/profile/useAccount";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import type { ScreenProps } from "@/navigation/params";
import { showDialog } from "@/stores/dialog.store";
import { formatDate } from "@/utils/dates";
import { chosenValueSchema } from "@/utils/validation";

const formSchema = z.object({
  birthDate: chosenValueSchema.refine((date) => parseISO(date) < new Date(), {
    error: () => t("errors.invalid_birth_date"),
  }),
});

export function AgeGateScreen({ navigation }: ScreenProps<"AgeGate">) {
  const { t } = useTranslation();
  const checkAge = useCheckAge();
  const signOut = useSignOut();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { birthDate: "" } });
  const submit = useFormSubmit(form, async ({ birthDate }) => {
    await checkAge.mutateAsync(birthDate);
    navigation.navigate("ProfileSetup", { birthDate });
  });

  // A date under 18 locks the identifier out, so a slip must be caught before it is sent.
  const confirmAge = form.handleSubmit(({ birthDate }) =>
    showDialog({
      title: t("profile.ageGate.confirmTitle", {
        age: differenceInYears(new Date(), parseISO(birthDate)),
      }),
      message: t("profile.ageGate.confirmMessage", {
        date: formatDate(parseISO(birthDate), "d MMMM yyyy"),
      }),
      actions: [{ label: t("profile.ageGate.confirm"), tone: "primary", onPress: submit }],
      dismissLabel: t("profile.ageGate.change"),
    }),
  );

  return (
    <Screen title={t("profile.ageGate.title")}>
      <ScrollBody>
        <Text variant="display" role="heading">
          {t("profile.ageGate.heading")}
        </Text>
        <Text color="textMuted">{t("profile.ageGate.explanation")}</Text>
        <FormDateTimeField
          control={form.control}
          name="birthDate"
          mode="date"
          label={t("profile.ageGate.birthDate")}
        />
        <FormError control={form.control} />
        <Button label={t("common.continue")} isBusy={checkAge.isPending} onPress={confirmAge} />
        <Button
          label={t("profile.ageGate.otherAccount")}
          tone="plainMuted"
          onPress={() => signOut.mutate()}
        />
      </ScrollBody>
    </Screen>
  );
}
