import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../ui/Card";
import { Row } from "../ui/Stack";
import { Text } from "../ui/Text";

export function HouseRules({ rules }: { rules: string[] }) {
  const { t } = useTranslation();
  return (
    <Card>
      {rules.length === 0 && <Text variant="quote">{t("gatherings.detail.noRules")}</Text>}
      {rules.map((rule, index) => (
        <Row key={index} align="baseline">
          <View aria-hidden>
            <Text variant="mono" color="onAccentContainer">
              {String(index + 1).padStart(2, "0")}
            </Text>
          </View>
          <Text variant="prose">{rule}</Text>
        </Row>
      ))}
    </Card>
  );
}
