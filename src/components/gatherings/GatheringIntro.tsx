import { useTranslation } from "react-i18next";

import type { PublicGathering } from "@/services/generated/api";

import { getGatheringTitle } from "./gatheringStatus";
import { Avatar } from "../ui/Avatar";
import { Row } from "../ui/Stack";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

/** The tags, title, host and description. */
export function GatheringIntro({ gathering }: { gathering: PublicGathering }) {
  const { t } = useTranslation();
  const { host } = gathering;
  return (
    <>
      <Row gap="sm" isWrapping>
        <Tag label={t(`gatherings.types.${gathering.type}`)} tone="secondary" />
        {gathering.phonesAwaySuggested && (
          <Tag label={t("gatherings.phonesAway")} icon="moon" tone="warning" />
        )}
        {gathering.visibility === "invite" && (
          <Tag label={t("gatherings.inviteOnly")} icon="lock" />
        )}
      </Row>
      <Text variant="display" role="heading">
        {getGatheringTitle(gathering)}
      </Text>
      {host && (
        <Row gap="sm">
          <Avatar alias={host.alias} size={28} />
          <Text variant="caption" color="textMuted">
            {t("gatherings.detail.hostedBy")} <Text variant="captionStrong">{host.alias}</Text>
          </Text>
        </Row>
      )}
      {gathering.description !== "" && <Text variant="prose">{gathering.description}</Text>}
    </>
  );
}
