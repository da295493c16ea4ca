import { zodResolver } from "@hookform/resolvers/zod";
import { t as translate } from "i18next";
import type { ReactNode } from "react";
import { type Control, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { interestValues, listingKindValues } from "@/services/generated/api";
import { limits } from "@/services/generated/limits";
import { createTextSchema } from "@/utils/validation";

import { Card } from "../ui/Card";
import { FieldError } from "../ui/Field";
import { FormTextField } from "../ui/FormFields";
import { InterestChips } from "../ui/InterestChips";
import { ListRow } from "../ui/ListRow";
import { ScrollBody } from "../ui/ScrollBody";
import { Section } from "../ui/Section";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Row } from "../ui/Stack";
import { SubmitButton } from "../ui/SubmitButton";
import { Toggle } from "../ui/Toggle";

const contentLimits = limits.ListingContent;

const formSchema = z.object({
  kind: z.enum(listingKindValues),
  isGroup: z.boolean(),
  headline: createTextSchema(contentLimits.headline),
  body: createTextSchema(contentLimits.body),
  interests: z.array(z.enum(interestValues)).max(contentLimits.interests.maxItems, {
    error: () => translate("listings.form.tooManyInterests", contentLimits.interests),
  }),
});

export type ListingFormValues = z.infer<typeof formSchema>;

function KindFields({ control, isNew }: { control: Control<ListingFormValues>; isNew: boolean }) {
  const { t } = useTranslation();
  const { field: kind } = useController({ control, name: "kind" });
  const { field: isGroup } = useController({ control, name: "isGroup" });

  return (
    <>
      {isNew && (
        <Section title={t("listings.form.kind")}>
          <SegmentedControl
            label={t("listings.form.kind")}
            options={listingKindValues.map((value) => ({
              value,
              label: t(`listings.form.kinds.${value}`),
            }))}
            value={kind.value}
            onChange={kind.onChange}
          />
        </Section>
      )}
      {kind.value === "friend" && (
        <Card padding="md">
          <ListRow
            icon="users"
            title={t("listings.form.group")}
            subtitle={t("listings.form.groupHint")}
          >
            <Toggle
              label={t("listings.form.group")}
              isOn={isGroup.value}
              onChange={isGroup.onChange}
            />
          </ListRow>
        </Card>
      )}
    </>
  );
}

interface ListingFormProps {
  /** Only a new listing's kind can be chosen. */
  isNew: boolean;
  initialValues: ListingFormValues;
  onSubmit: (values: ListingFormValues) => Promise<void>;
  children?: ReactNode;
}

export function ListingForm({ isNew, initialValues, onSubmit, children }: ListingFormProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: initialValues });
  const { control, formState } = form;

  const { field: interests, fieldState } = useController({ control, name: "interests" });
  const submit = useFormSubmit(form, (values) =>
    onSubmit({ ...values, isGroup: values.kind === "friend" && values.isGroup }),
  );
  useDiscardGuard(formState);

  const footer = (
    <SubmitButton
      control={control}
      label={t(isNew ? "listings.form.publish" : "common.save")}
      isLongForm
      onPress={submit}
    />
  );

  return (
    <ScrollBody footer={footer}>
      <KindFields control={control} isNew={isNew} />
      <FormTextField
        control={control}
        name="headline"
        isWrapping
        label={t("listings.form.headline")}
        placeholder={t("listings.form.headlinePlaceholder")}
        limit={contentLimits.headline.maxLength}
        variant="heading"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("body")}
      />
      <FormTextField
        control={control}
        name="body"
        label={t("listings.form.body")}
        placeholder={t("listings.form.bodyPlaceholder")}
        hint={t("listings.form.bodyHint")}
        limit={contentLimits.body.maxLength}
        variant="prose"
        multiline
      />
      {children}
      <Section title={t("listings.form.interests", contentLimits.interests)}>
        <FieldError message={fieldState.error?.message} />
        <Row gap="sm" isWrapping>
          <InterestChips
            options={[...new Set([...initialValues.interests, ...interestValues])]}
            value={interests.value}
            onChange={interests.onChange}
          />
        </Row>
      </Section>
    </ScrollBody>
  );
}
