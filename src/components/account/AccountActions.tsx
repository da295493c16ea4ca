import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useExportData, useRequestDeletion } from "@/hooks/account/useAccountActions";
import { useSignOut } from "@/hooks/auth/useSignIn";
import { useProfile } from "@/hooks/profile/useAccount";
import { useHasOpenSafetyPlan } from "@/hooks/safety/useHasOpenSafetyPlan";
import { showDialog } from "@/stores/dialog.store";

import { ListRow } from "../ui/ListRow";

/** Export, sign-out and deletion: what a member can do whatever the account's status. */
export function AccountActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDeletionPending = useProfile()?.status === "deletionPending";
  const hasOpenPlan = useHasOpenSafetyPlan();
  const exportData = useExportData();
  const signOut = useSignOut();
  const requestDeletion = useRequestDeletion();

  function confirmLeaving(kind: "signOut" | "deletion", onConfirm: () => void) {
    const dialog = hasOpenPlan ? "openPlan" : kind;
    const onPress = hasOpenPlan ? () => navigation.navigate("SafetyKit") : onConfirm;
    showDialog({
      title: t(`account.${dialog}.title`),
      message: t(`account.${dialog}.message`),
      actions: [
        { label: t(`account.${dialog}.action`), tone: hasOpenPlan ? "primary" : "danger", onPress },
      ],
    });
  }

  return (
    <>
      <ListRow
        icon="download"
        title={t("account.export.action")}
        subtitle={t("account.export.hint")}
        onPress={() => !exportData.isPending && exportData.mutate()}
      >
        {exportData.isPending && <ActivityIndicator aria-label={t("common.loading")} />}
      </ListRow>
      <ListRow
        icon="log-out"
        title={t("account.signOut.action")}
        onPress={() => confirmLeaving("signOut", signOut.mutate)}
      />
      {!isDeletionPending && (
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t("account.deletion.action")}
          onPress={() => confirmLeaving("deletion", requestDeletion.mutate)}
        />
      )}
    </>
  );
}
