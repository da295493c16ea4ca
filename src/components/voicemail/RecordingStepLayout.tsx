import type { ReactNode } from "react";

import { ScrollBody } from "../ui/ScrollBody";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

const GROW = { flexGrow: 1 };

interface RecordingStepLayoutProps {
  /** Shown above the title. */
  avatar?: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function RecordingStepLayout({
  avatar,
  title,
  message,
  footer,
  children,
}: RecordingStepLayoutProps) {
  return (
    <ScrollBody footer={footer}>
      <Column gap="xl" justify="center" style={GROW}>
        <Column align="center">
          {avatar}
          <Column gap="xs">
            <Text variant="title" align="center" role="heading">
              {title}
            </Text>
            <Text color="textMuted" align="center" aria-live="polite">
              {message}
            </Text>
          </Column>
        </Column>
        {children}
      </Column>
    </ScrollBody>
  );
}
