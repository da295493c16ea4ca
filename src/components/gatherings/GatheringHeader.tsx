import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import type { GatheringDetail } from "@/services/generated/api";
import { sizes, spacing } from "@/theme/tokens";

import { getGatheringStatus } from "./gatheringStatus";
import { ShareButton } from "./ShareButton";
import { ReportMenuButton } from "../moderation/ReportMenuButton";
import { IconButton } from "../ui/IconButton";
import { BackButton } from "../ui/Screen";
import { Row } from "../ui/Stack";

/** Without the top inset. */
export const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface GatheringHeaderProps {
  gathering: GatheringDetail;
  /** Hides the text that scrolls under the buttons and the status bar. */
  isOpaque: boolean;
}

export function GatheringHeader({ gathering, isOpaque }: GatheringHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { id: gatheringId, host, isHost } = gathering;

  return (
    <View style={styles.header(insets.top, isOpaque)}>
      <View>
        <BackButton />
      </View>
      <Row gap="sm">
        <ShareButton gathering={gathering} />
        {getGatheringStatus(gathering) === "hosting" && (
          <IconButton
            icon="edit-2"
            label={t("gatherings.detail.edit")}
            onPress={() => navigation.navigate("GatheringEditor", { gatheringId })}
          />
        )}
        {host && !isHost && (
          <ReportMenuButton
            targetType="gathering"
            targetId={gatheringId}
            alias={host.alias}
            tone="surface"
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: (topInset: number, isOpaque: boolean) => ({
    position: "absolute",
    top: 0,
    right: 0,
    left: 0,
    flexDirection: "row",
    justifyContent: "space-between",
    height: topInset + HEADER_HEIGHT,
    paddingTop: topInset + spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: isOpaque ? theme.colors.background : "transparent",
  }),
}));
