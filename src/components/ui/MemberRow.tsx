import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useScreenSize } from "@/hooks/useScreenSize";
import type { Interest } from "@/services/generated/api";

import { Avatar } from "./Avatar";
import { RowText } from "./RowText";
import { Row } from "./Stack";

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
      <RowText title={alias} subtitle={parts.join(" · ")} />
      {children}
    </Row>
  );
}
