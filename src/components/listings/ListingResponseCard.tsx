import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAcceptResponse, useIgnoreResponse } from "@/hooks/listings/useListingActions";
import type { ReceivedListingResponse } from "@/services/generated/api";
import { showDialog } from "@/stores/dialog.store";
import { showToast } from "@/stores/toast.store";

import { AgeLabel } from "./AgeLabel";
import { ReportMenuButton } from "../moderation/ReportMenuButton";
import { Button } from "../ui/Button";
import { Card, Divider } from "../ui/Card";
import { MemberRow } from "../ui/MemberRow";
import { Column, Row } from "../ui/Stack";
import { Text } from "../ui/Text";

export function ListingResponseCard({ response }: { response: ReceivedListingResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { alias, bio, interests } = response.sender;
  const ignore = useIgnoreResponse(response.id);
  const accept = useAcceptResponse(response.id, (connectionId) => {
    showToast(t("listings.responses.accepted", { alias }));
    navigation.navigate("Connection", { connectionId });
  });

  function confirmIgnore() {
    showDialog({
      title: t("listings.responses.ignoreTitle"),
      message: t("listings.responses.ignoreMessage", { alias }),
      actions: [
        { label: t("listings.responses.ignore"), tone: "danger", onPress: () => ignore.mutate() },
      ],
    });
  }

  return (
    <Card>
      <Column gap="xs">
        <AgeLabel time={response.createdAt} />
        <Text variant="captionStrong" color="textMuted">
          {t("listings.responses.listing", { headline: response.listingHeadline })}
        </Text>
      </Column>
      <Text variant="prose">{response.text}</Text>
      <Divider />
      <MemberRow alias={alias} interests={interests}>
        <ReportMenuButton targetType="listingResponse" targetId={response.id} alias={alias} />
      </MemberRow>
      {bio !== "" && (
        <Text variant="caption" color="textMuted">
          {bio}
        </Text>
      )}
      {response.state === "pending" && (
        <Row gap="sm">
          <Button
            label={t("listings.responses.ignore")}
            accessibilityLabel={`${t("listings.responses.ignore")} ${alias}`}
            tone="neutral"
            isCompact
            isFlexible
            isBusy={ignore.isPending}
            onPress={confirmIgnore}
          />
          <Button
            label={t("listings.responses.accept")}
            accessibilityLabel={`${t("listings.responses.accept")} ${alias}`}
            isCompact
            isFlexible
            isBusy={accept.isPending}
            onPress={() => accept.mutate()}
          />
        </Row>
      )}
    </Card>
  );
}
