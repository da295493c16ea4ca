import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { PublicGathering } from "@/services/generated/api";

import type { GatheringFormValues } from "./gatheringForm";
import { Card } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { Toggle } from "../../ui/Toggle";

export function PastGuestsField({ source }: { source: PublicGathering }) {
  const { t } = useTranslation();
  const { control } = useFormContext<GatheringFormValues>();
  const { field } = useController({ control, name: "invitesPastGuests" });
  const count = source.capacity - source.availableSeatCount;
  if (count === 0) return null;

  const label = t("hosting.duplicate.invitePastGuests", { count });
  return (
    <Card padding="md">
      <ListRow icon="users" title={label} subtitle={t("hosting.duplicate.invitePastGuestsHint")}>
        <Toggle label={label} isOn={field.value} onChange={field.onChange} />
      </ListRow>
    </Card>
  );
}
