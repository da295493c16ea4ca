import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, spacing } from "@/theme/tokens";

import { Card } from "./Card";
import { Column, Row } from "./Stack";

const ROW_KEYS = [1, 2, 3, 4];

export function Skeleton() {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t("common.loading")} style={styles.container}>
      {ROW_KEYS.map((key) => (
        <Card key={key} padding="md">
          <Row>
            <View style={styles.block(72, 72)} />
            <Column gap="sm" isFlexible>
              <View style={styles.block("35%", 10)} />
              <View style={styles.block("85%", 16)} />
              <View style={styles.block("55%", 10)} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1, padding: spacing.lg, overflow: "hidden" },
  block: (width: DimensionValue, height: number) => ({
    width,
    height,
    borderRadius: radius.sm,
    backgroundColor: theme.colors.surfaceMuted,
  }),
}));
