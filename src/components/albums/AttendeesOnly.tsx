import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

export function AttendeesOnly({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState scene="closedDoor" title={t("albums.denied.title")} message={message}>
      <Button label={t("albums.denied.action")} tone="secondary" onPress={navigation.goBack} />
    </EmptyState>
  );
}
