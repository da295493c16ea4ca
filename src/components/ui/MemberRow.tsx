import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { useScreenSize } from "@/hooks/useScreenSize";
import type { Interest } from "@/services/generated/api";

import { Avatar } from "./Avatar";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

interface MemberRowProps {
  alias: string;
  interests?: Interest[];
  /** Follows the interests on the second line. */
  detail?: string;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function MemberRow({ alias, interests = [], detail, children }: MemberRowProps) {
  const { t } = useTranslation();
  const { hasLargeText } = useScreenSize();
  const parts = [
    ...interests.map((interest) => t(`interests.${interest}`)),
    ...(detail ? [detail] : []),
  ];
  return (
    <Row isWrapping={hasLargeText}>
      {!hasLargeText && <Avatar alias={alias} />}
      <Column gap="none" style={styles.text(hasLargeText)}>
        <Text variant="bodyStrong">{alias}</Text>
        {parts.length > 0 && (
          <Text variant="caption" color="textMuted">
            {parts.join(" · ")}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // With large text, controls that would leave less than this width move to a second line.
  text: (hasLargeText: boolean) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: hasLargeText ? 170 : 0,
    minWidth: 0,
  }),
});
