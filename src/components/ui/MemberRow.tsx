import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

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
  const parts = [
    ...interests.map((interest) => t(`interests.${interest}`)),
    ...(detail ? [detail] : []),
  ];
  return (
    <Row>
      <Avatar alias={alias} />
      <Column gap="none" isFlexible>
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
