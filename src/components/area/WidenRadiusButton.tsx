import { useTranslation } from "react-i18next";

import { useAreaStore } from "@/stores/area.store";

import { Button } from "../ui/Button";

const MAX_RADIUS_KM = 25;

/** For an empty list. Renders nothing at the largest radius. */
export function WidenRadiusButton() {
  const { t } = useTranslation();
  const radiusKm = useAreaStore((state) => state.radiusKm);
  if (radiusKm >= MAX_RADIUS_KM) return null;

  return (
    <Button
      label={t("feed.empty.widen", { radiusKm: MAX_RADIUS_KM })}
      tone="plain"
      onPress={() => useAreaStore.setState({ radiusKm: MAX_RADIUS_KM })}
    />
  );
}
