import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useShareInviteLink } from "@/hooks/gatherings/useInvitations";
import type { PublicGathering } from "@/services/generated/api";

import { isClosed } from "./gatheringStatus";
import { IconButton } from "../ui/IconButton";

/** Only its host may share an invite-only gathering. */
export function ShareButton({ gathering }: { gathering: PublicGathering }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const share = useShareInviteLink(gathering);
  const { id: gatheringId, host, isHost, visibility } = gathering;
  if (!host || isClosed(gathering) || (visibility === "invite" && !isHost)) return null;
  return (
    <IconButton
      icon="share"
      label={t("hosting.invitations.shareGathering")}
      isDisabled={share.isPending}
      onPress={() =>
        isHost ? navigation.navigate("Invitations", { gatheringId }) : share.mutate()
      }
    />
  );
}
