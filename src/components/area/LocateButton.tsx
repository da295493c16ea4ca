import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/adapters";
import { useLocateArea } from "@/hooks/area/useArea";
import { useLocationPermission } from "@/hooks/useLocationPermission";
import { describeError } from "@/services/errors";

import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";

export function LocateButton({ onLocated }: { onLocated?: () => void }) {
  const { t } = useTranslation();
  const permission = useLocationPermission();
  const locate = useLocateArea();
  return (
    <>
      {permission === "blocked" ? (
        <Button
          label={t("common.openSettings")}
          tone="secondary"
          icon="settings"
          onPress={getAdapters().system.openAppSettings}
        />
      ) : (
        <Button
          label={t("feed.area.locate")}
          tone="secondary"
          icon="navigation"
          isBusy={locate.isPending}
          onPress={() =>
            locate.mutate(undefined, { onSuccess: (isLocated) => isLocated && onLocated?.() })
          }
        />
      )}
      {(permission === "blocked" || locate.data === false) && (
        <Callout tone="warning" message={t("feed.area.noPosition")} />
      )}
      {locate.error && <Callout tone="danger" message={describeError(locate.error)} />}
    </>
  );
}
