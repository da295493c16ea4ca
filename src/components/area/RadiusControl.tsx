import { useTranslation } from "react-i18next";

import { radiusKmValues } from "@/services/generated/api";
import { useAreaStore } from "@/stores/area.store";

import { SegmentedControl } from "../ui/SegmentedControl";

export function RadiusControl() {
  const { t } = useTranslation();
  const value = useAreaStore((state) => state.radiusKm);
  return (
    <SegmentedControl
      label={t("feed.area.radius")}
      options={radiusKmValues.map((radiusKm) => ({
        value: radiusKm,
        label: t("feed.area.kilometres", { radiusKm }),
      }))}
      value={value}
      onChange={(radiusKm) => useAreaStore.setState({ radiusKm })}
    />
  );
}
