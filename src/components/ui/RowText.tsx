import { StyleSheet } from "react-native-unistyles";

import { useScreenSize } from "@/hooks/useScreenSize";

import { Column } from "./Stack";
import { Text } from "./Text";

/** With large text, controls that would leave less than this width move to a second line. */
const MIN_LARGE_TEXT_WIDTH = 170;

/** The two lines between a row's icon and its controls. */
export function RowText({ title, subtitle }: { title: string; subtitle?: string | null }) {
  const { hasLargeText } = useScreenSize();
  return (
    <Column gap="none" style={styles.text(hasLargeText ? MIN_LARGE_TEXT_WIDTH : 0)}>
      <Text variant="bodyStrong">{title}</Text>
      {subtitle ? (
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: (flexBasis: number) => ({ flexGrow: 1, flexShrink: 1, flexBasis, minWidth: 0 }),
});
