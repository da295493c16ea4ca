import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type Interest, interestValues, type ProfileInput } from "@/services/generated/api";
import { limits } from "@/services/generated/limits";
import { toggleMembership } from "@/utils/arrays";

import { Chip } from "../ui/Chip";
import { FieldError } from "../ui/Field";
import { FormTextField } from "../ui/FormFields";
import { InterestChips } from "../ui/InterestChips";
import { Section } from "../ui/Section";
import { Row } from "../ui/Stack";

const PUBLIC_COUNT = limits.ProfileInput.publicInterests.maxItems;

/** The fields of `profileFormSchema`. Needs a FormProvider. */
export function ProfileFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileInput>();
  const { field: interests, fieldState: interestsState } = useController({
    control,
    name: "interests",
  });
  const { field: publicInterests, fieldState: publicState } = useController({
    control,
    name: "publicInterests",
  });

  function changeInterests(chosen: Interest[]) {
    const stillPublic = publicInterests.value.filter((item) => chosen.includes(item));
    interests.onChange(chosen);
    publicInterests.onChange([...new Set([...stillPublic, ...chosen])].slice(0, PUBLIC_COUNT));
  }

  return (
    <>
      <FormTextField
        control={control}
        name="alias"
        label={t("profile.form.alias")}
        hint={t("profile.form.aliasHint")}
        limit={limits.ProfileInput.alias.maxLength}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="bio"
        label={t("profile.form.bio")}
        hint={t("profile.form.bioHint")}
        limit={limits.ProfileInput.bio.maxLength}
        variant="prose"
        multiline
      />
      <Section title={t("profile.form.interests", limits.ProfileInput.interests)}>
        <Row gap="sm" isWrapping>
          <InterestChips
            options={interestValues}
            value={interests.value}
            onChange={changeInterests}
          />
        </Row>
        <FieldError message={interestsState.error?.message} />
      </Section>
      {interests.value.length >= PUBLIC_COUNT && (
        <Section title={t("profile.form.publicInterests")}>
          <Row gap="sm" isWrapping>
            {interests.value.map((interest) => (
              <Chip
                key={interest}
                label={t(`interests.${interest}`)}
                accessibilityLabel={t("profile.form.showPublicly", {
                  interest: t(`interests.${interest}`),
                })}
                isSelected={publicInterests.value.includes(interest)}
                onPress={() =>
                  publicInterests.onChange(
                    toggleMembership(publicInterests.value, interest).slice(-PUBLIC_COUNT),
                  )
                }
              />
            ))}
          </Row>
          <FieldError message={publicState.error?.message} />
        </Section>
      )}
    </>
  );
}
