import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { type ReportReason, reportReasonValues } from "@/services/generated/api";
import { radius, sizes, spacing } from "@/theme/tokens";

import { Callout } from "../ui/Callout";
import { Card, Divider } from "../ui/Card";
import { SpringPressable } from "../ui/SpringPressable";
import { Column } from "../ui/Stack";
import { Text } from "../ui/Text";

const URGENT_REASONS: ReportReason[] = ["threat", "childSafety"];

interface ReasonPickerProps {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReasonPicker({ value, onChange }: ReasonPickerProps) {
  const { t } = useTranslation();
  return (
    <Card padding="none">
      <View role="radiogroup" aria-label={t("moderation.report.reason")}>
        {reportReasonValues.map((reason, index) => (
          <Fragment key={reason}>
            {index > 0 && <Divider />}
            <SpringPressable
              role="radio"
              label={t(`moderation.report.reasons.${reason}.label`)}
              accessibilityHint={t(`moderation.report.reasons.${reason}.hint`)}
              aria-checked={reason === value}
              onPress={() => onChange(reason)}
              style={styles.option}
            >
              <View style={styles.indicator(reason === value)} />
              <Column gap="none" isFlexible>
                <Text variant="bodyStrong">{t(`moderation.report.reasons.${reason}.label`)}</Text>
                <Text variant="caption" color="textMuted">
                  {t(`moderation.report.reasons.${reason}.hint`)}
                </Text>
              </Column>
            </SpringPressable>
            {reason === value && URGENT_REASONS.includes(reason) && (
              <View style={styles.advice}>
                <Callout tone="danger" icon="phone" message={t("moderation.report.emergency")} />
              </View>
            )}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  advice: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  indicator: (isSelected: boolean) => ({
    width: 22,
    height: 22,
    borderRadius: radius.round,
    borderWidth: isSelected ? 7 : 2,
    borderColor: isSelected ? theme.colors.primary : theme.colors.textMuted,
  }),
}));
