import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useScreenSize } from "@/hooks/useScreenSize";
import type { PublicGathering } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";
import { spacing } from "@/theme/tokens";

import { GatheringRow } from "./GatheringRow";
import { formatStartTime, getGatheringStatus } from "./gatheringStatus";
import { StatusTag } from "./StatusTag";
import { Cover } from "../art/Cover";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { SpringPressable } from "../ui/SpringPressable";
import { Column, Row } from "../ui/Stack";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

interface FeedCardProps {
  gathering: PublicGathering;
  isFeatured: boolean;
  onRequest: () => void;
}

export function FeedCard({ gathering, isFeatured, onRequest }: FeedCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { isShort } = useScreenSize();
  const { title } = gathering;
  const status = getGatheringStatus(gathering);
  const overline = `${formatStartTime(gathering)} · ${t(`gatherings.types.${gathering.type}`)}`;
  const requestButton = {
    label: t("gatherings.requestInvite"),
    accessibilityLabel: t("gatherings.requestInviteTo", { title }),
    isDisabled: isOffline,
    onPress: onRequest,
  };

  if (!isFeatured) {
    return (
      <GatheringRow gathering={gathering} overline={overline}>
        {status === "open" ? (
          <Button {...requestButton} tone="secondary" isCompact />
        ) : (
          <StatusTag status={status} />
        )}
      </GatheringRow>
    );
  }

  return (
    <Card padding="none">
      <SpringPressable
        label={`${title}, ${overline}`}
        onPress={() => navigation.navigate("Gathering", { gatheringId: gathering.id })}
      >
        <Cover gathering={gathering} height={isShort ? 88 : 140} />
        <Column gap="xs" style={styles.summary}>
          <Text variant="monoLabel" color="textMuted">
            {overline}
          </Text>
          <Text variant="title">{title}</Text>
          <Row gap="sm" isWrapping>
            <Text variant="caption" color="textMuted">
              {gathering.neighbourhood}
              {gathering.state === "open" &&
                ` · ${t("gatherings.seatsLeft", { count: gathering.availableSeatCount })}`}
            </Text>
            {gathering.phonesAwaySuggested && (
              <Tag label={t("gatherings.phonesAway")} icon="moon" tone="warning" />
            )}
            <StatusTag status={status} />
          </Row>
        </Column>
      </SpringPressable>
      {status === "open" && (
        <View style={styles.action}>
          <Button {...requestButton} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
