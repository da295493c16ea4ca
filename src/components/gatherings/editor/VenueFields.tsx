import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/adapters";
import type { Coordinates } from "@/adapters/location";
import { requestPosition } from "@/hooks/area/useArea";
import type { Locality } from "@/services/generated/api";
import { limits } from "@/services/generated/limits";
import { showToast } from "@/stores/toast.store";

import type { GatheringFormValues } from "./gatheringForm";
import { LocalitySearch } from "../../area/LocalitySearch";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { FieldError } from "../../ui/Field";
import { FormTextField } from "../../ui/FormFields";
import { ListRow } from "../../ui/ListRow";
import { Section } from "../../ui/Section";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { VenueMap } from "../VenueMap";

interface PinCardProps {
  pin: Coordinates | null;
  centre: Coordinates;
  onChange: (pin: Coordinates | null) => void;
}

function PinCard({ pin, centre, onChange }: PinCardProps) {
  const { t } = useTranslation();

  async function pinCurrentPosition() {
    const position = await requestPosition();
    if (position) onChange(position);
    else showToast(t("feed.area.noPosition"), "error");
  }

  return (
    <Card padding="md">
      <VenueMap pin={pin} centre={centre} onPress={onChange} />
      {getAdapters().Map && (
        <Text variant="caption" color="textMuted">
          {t("gatherings.editor.pinHint")}
        </Text>
      )}
      {pin ? (
        <Button
          label={t("gatherings.editor.removePin")}
          tone="neutral"
          isCompact
          onPress={() => onChange(null)}
        />
      ) : (
        <Button
          label={t("gatherings.editor.pinHere")}
          icon="navigation"
          tone="secondary"
          isCompact
          onPress={pinCurrentPosition}
        />
      )}
    </Card>
  );
}

export function VenueFields() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<GatheringFormValues>();
  const { field: locality, fieldState: localityState } = useController({
    control,
    name: "locality",
  });
  const { field: pin } = useController({ control, name: "pin" });
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function selectLocality(selected: Locality) {
    locality.onChange(selected);
    pin.onChange(null);
    setValue("neighbourhood", selected.name, { shouldValidate: true });
    setIsSearchOpen(false);
  }

  return (
    <Section title={t("gatherings.editor.where")}>
      <Card padding="md">
        <ListRow
          icon="map"
          title={locality.value?.name ?? t("common.choose")}
          subtitle={t("gatherings.editor.locality")}
          onPress={() => setIsSearchOpen(true)}
        />
      </Card>
      <FieldError message={localityState.error?.message} />
      <FormTextField
        control={control}
        name="neighbourhood"
        label={t("gatherings.editor.neighbourhood")}
        limit={limits.GatheringInput.neighbourhood.maxLength}
      />
      <FormTextField
        control={control}
        name="address"
        label={t("gatherings.editor.address")}
        hint={t("gatherings.editor.addressHint")}
        limit={limits.GatheringInput.address.maxLength}
        autoComplete="street-address"
      />
      <FormTextField
        control={control}
        name="arrivalInstructions"
        label={t("gatherings.editor.arrivalInstructions")}
        hint={t("gatherings.editor.arrivalInstructionsHint")}
        limit={limits.GatheringInput.arrivalInstructions.maxLength}
        multiline
      />
      {locality.value && (
        <PinCard pin={pin.value} centre={locality.value} onChange={pin.onChange} />
      )}
      {isSearchOpen && (
        <Sheet title={t("gatherings.editor.locality")} onClose={() => setIsSearchOpen(false)}>
          <LocalitySearch onSelect={selectLocality} />
        </Sheet>
      )}
    </Section>
  );
}
