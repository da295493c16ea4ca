import { useTranslation } from "react-i18next";

import { useUpdateCallMode } from "@/hooks/voicemail/useAvailability";
import { type Availability, type CallMode, callModeValues } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";
import { showToast } from "@/stores/toast.store";

import { WeekChart } from "./WeekChart";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

interface AvailabilityCardProps {
  availability: Availability;
  /** Adds a button that opens the slot editor. */
  onEdit?: () => void;
}

export function AvailabilityCard({ availability, onEdit }: AvailabilityCardProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const updateMode = useUpdateCallMode();
  const mode = updateMode.isPending ? updateMode.variables : availability.callMode;
  const explanation =
    mode === "scheduled" && availability.slots.length === 0
      ? t("voicemail.availability.noSlots")
      : t(`voicemail.availability.explanations.${mode}`);

  function changeMode(callMode: CallMode) {
    if (isOffline) showToast(t("common.offline.actionDisabled"), "error");
    else updateMode.mutate(callMode);
  }

  return (
    <Card>
      <Text variant="label" color="textMuted" role="heading">
        {t("voicemail.availability.title")}
      </Text>
      <SegmentedControl
        label={t("voicemail.availability.title")}
        options={callModeValues.map((value) => ({
          value,
          label: t(`voicemail.availability.modes.${value}`),
        }))}
        value={mode}
        onChange={changeMode}
      />
      {mode === "scheduled" && <WeekChart slots={availability.slots} />}
      <Row>
        <Column isFlexible>
          <Text variant="caption" color="textMuted">
            {explanation}
            {mode !== "machine" && ` ${t("voicemail.availability.appMustRun")}`}
          </Text>
        </Column>
        {onEdit && (
          <IconButton
            icon="clock"
            tone="secondary"
            label={t("voicemail.availability.edit")}
            onPress={onEdit}
          />
        )}
      </Row>
    </Card>
  );
}
