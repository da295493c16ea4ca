import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { gatheringVisibilityValues } from "@/services/generated/api";
import { limits } from "@/services/generated/limits";

import type { GatheringFormValues } from "./gatheringForm";
import { Card } from "../../ui/Card";
import { FieldError } from "../../ui/Field";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { Section } from "../../ui/Section";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { Row } from "../../ui/Stack";
import { Text } from "../../ui/Text";
import { Toggle } from "../../ui/Toggle";

const { minimum, maximum } = limits.GatheringInput.capacity;

export function GuestFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<GatheringFormValues>();
  const { field: capacity, fieldState: capacityState } = useController({
    control,
    name: "capacity",
  });
  const { field: phonesAway } = useController({ control, name: "phonesAwaySuggested" });
  const { field: visibility } = useController({ control, name: "visibility" });
  return (
    <Section title={t("gatherings.editor.guests")}>
      <Card>
        <ListRow
          icon="users"
          title={t("gatherings.editor.capacity")}
          subtitle={t("gatherings.editor.capacityHint")}
        >
          <Row gap="sm">
            <IconButton
              icon="minus"
              tone="neutral"
              label={t("gatherings.editor.fewerSeats")}
              isDisabled={capacity.value <= minimum}
              onPress={() => capacity.onChange(capacity.value - 1)}
            />
            <Text variant="heading" aria-live="polite">
              {capacity.value}
            </Text>
            <IconButton
              icon="plus"
              tone="neutral"
              label={t("gatherings.editor.moreSeats")}
              isDisabled={capacity.value >= maximum}
              onPress={() => capacity.onChange(capacity.value + 1)}
            />
          </Row>
        </ListRow>
        <FieldError message={capacityState.error?.message} />
        <ListRow
          icon="moon"
          tone="warning"
          title={t("gatherings.editor.phonesAway")}
          subtitle={t("gatherings.editor.phonesAwayHint")}
        >
          <Toggle
            label={t("gatherings.editor.phonesAway")}
            isOn={phonesAway.value}
            onChange={phonesAway.onChange}
          />
        </ListRow>
        <SegmentedControl
          label={t("gatherings.editor.visibility")}
          options={gatheringVisibilityValues.map((value) => ({
            value,
            label: t(`gatherings.editor.visibilities.${value}`),
          }))}
          value={visibility.value}
          onChange={visibility.onChange}
        />
        <Text variant="caption" color="textMuted" align="center">
          {t(`gatherings.editor.visibilityHints.${visibility.value}`)}
        </Text>
      </Card>
    </Section>
  );
}
