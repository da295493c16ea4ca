import { useTranslation } from "react-i18next";

import { useDeviceCell } from "@/hooks/signal/useNearbySignals";
import { usePermissionPrompt } from "@/hooks/signal/useSignalActivation";
import { useLocationPermission } from "@/hooks/useLocationPermission";

import { NearbyList } from "./NearbyList";
import { SignalNotice } from "./SignalNotice";
import { Skeleton } from "../ui/Skeleton";

interface NearbySectionProps {
  isOwnSignalActive: boolean;
}

function LocatedList({ isOwnSignalActive }: NearbySectionProps) {
  const { t } = useTranslation();
  const { data: geohash, refetch } = useDeviceCell();
  if (geohash === undefined) return <Skeleton />;
  if (geohash === null) {
    return (
      <SignalNotice
        title={t("signal.noPositionTitle")}
        message={t("signal.noPosition")}
        action={{ label: t("common.retry"), onPress: () => refetch() }}
      />
    );
  }
  return <NearbyList geohash={geohash} isOwnSignalActive={isOwnSignalActive} />;
}

/** The nearby list, or what keeps the device from giving a position. */
export function NearbySection({ isOwnSignalActive }: NearbySectionProps) {
  const permission = useLocationPermission();
  const getPrompt = usePermissionPrompt();
  if (!permission) return null;
  if (permission !== "precise") return <SignalNotice {...getPrompt(permission)} />;
  return <LocatedList isOwnSignalActive={isOwnSignalActive} />;
}
