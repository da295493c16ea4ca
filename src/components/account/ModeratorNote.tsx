import { useTranslation } from "react-i18next";

import { useAccount } from "@/hooks/profile/useAccount";
import { useOpenWebPage } from "@/hooks/useOpenWebPage";

import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";

/** Why a moderator acted, and whom to write to about it. */
export function ModeratorNote({ reason }: { reason: string }) {
  const { t } = useTranslation();
  const supportEmail = useAccount().data?.supportEmail;
  const openWebPage = useOpenWebPage();
  return (
    <Card>
      <Section title={t("account.reason")}>
        <Text variant="prose">{reason}</Text>
      </Section>
      <ListRow
        icon="mail"
        title={t("account.appeal")}
        subtitle={supportEmail}
        onPress={() => openWebPage("/support")}
      />
    </Card>
  );
}
