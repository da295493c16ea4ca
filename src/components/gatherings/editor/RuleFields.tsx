import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { limits } from "@/services/generated/limits";

import type { GatheringFormValues } from "./gatheringForm";
import { Button } from "../../ui/Button";
import { FormTextField } from "../../ui/FormFields";
import { IconButton } from "../../ui/IconButton";
import { Section } from "../../ui/Section";
import { Column, Row } from "../../ui/Stack";

const { maxItems, maxLength } = limits.GatheringInput.rules;

export function RuleFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<GatheringFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: "rules" });
  return (
    <Section title={t("gatherings.detail.rules")}>
      {fields.map(({ id }, index) => (
        <Row key={id} gap="xs">
          <Column isFlexible>
            <FormTextField
              control={control}
              name={`rules.${index}.text`}
              label={t("gatherings.editor.rule", { number: index + 1 })}
              limit={maxLength}
              variant="prose"
              isWrapping
            />
          </Column>
          <IconButton
            icon="x"
            tone="plainMuted"
            label={t("gatherings.editor.removeRule", { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      {fields.length < maxItems && (
        <Button
          label={t("gatherings.editor.addRule")}
          icon="plus"
          tone="secondary"
          isCompact
          onPress={() => append({ text: "" })}
        />
      )}
    </Section>
  );
}
