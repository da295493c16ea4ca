import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { gatheringTypeValues } from "@/services/generated/api";
import { limits } from "@/services/generated/limits";

import type { GatheringFormValues } from "./gatheringForm";
import { Cover } from "../../art/Cover";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { FormTextField } from "../../ui/FormFields";
import { Row } from "../../ui/Stack";

export function AboutFields({ gatheringId }: { gatheringId: string }) {
  const { t } = useTranslation();
  const { control } = useFormContext<GatheringFormValues>();
  const { field: type } = useController({ control, name: "type" });
  return (
    <>
      <Card padding="none">
        <Cover gathering={{ id: gatheringId, type: type.value }} height={120} />
      </Card>
      <Row gap="sm" isWrapping role="radiogroup" aria-label={t("gatherings.editor.type")}>
        {gatheringTypeValues.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`gatherings.types.${value}`)}
            isSelected={value === type.value}
            onPress={() => type.onChange(value)}
          />
        ))}
      </Row>
      <FormTextField
        control={control}
        name="title"
        label={t("gatherings.editor.title")}
        limit={limits.GatheringInput.title.maxLength}
        variant="heading"
        isWrapping
      />
      <FormTextField
        control={control}
        name="description"
        label={t("gatherings.editor.description")}
        limit={limits.GatheringInput.description.maxLength}
        variant="prose"
        multiline
      />
    </>
  );
}
