import { useTranslation } from "react-i18next";

import { useStartCall } from "@/hooks/calls/useStartCall";
import type { Peer } from "@/stores/call.store";
import { useIsRealtimeAvailable } from "@/stores/connectivity.store";

import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";

interface CallButtonProps {
  connectionId: string;
  peer: Peer;
  variant: "icon" | "call" | "callBack";
}

export function CallButton({ connectionId, peer, variant }: CallButtonProps) {
  const { t } = useTranslation();
  const { alias } = peer;
  const startCall = useStartCall();
  const isDisabled = !useIsRealtimeAvailable();

  const shared = { onPress: () => void startCall(connectionId, peer), isDisabled };
  const label = t("calls.callAlias", { alias });
  if (variant === "icon") {
    return <IconButton {...shared} icon="phone" tone="primary" label={label} />;
  }
  if (variant === "call") {
    return <Button {...shared} icon="phone" label={t("calls.call")} accessibilityLabel={label} />;
  }
  return (
    <Button
      {...shared}
      icon="phone"
      tone="secondary"
      isCompact
      isFlexible
      label={t("calls.callBack")}
      accessibilityLabel={`${t("calls.callBack")}, ${alias}`}
    />
  );
}
