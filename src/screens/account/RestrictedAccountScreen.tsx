import { useTranslation } from "react-i18next";

import { AccountActions } from "@/components/account/AccountActions";
import { ModeratorNote } from "@/components/account/ModeratorNote";
import { SafetyActivityBar } from "@/components/safety/SafetyActivityBar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useCancelDeletion } from "@/hooks/account/useAccountActions";
import { useRestrictedAccountCleanup } from "@/hooks/account/useRestrictedAccountCleanup";
import { useProfile } from "@/hooks/profile/useAccount";
import { useHasOpenSafetyPlan } from "@/hooks/safety/useHasOpenSafetyPlan";
import type { ScreenProps } from "@/navigation/params";
import { formatDate } from "@/utils/dates";

function DeletionNotice({ purgeAt }: { purgeAt: string }) {
  const { t } = useTranslation();
  const cancelDeletion = useCancelDeletion();
  return (
    <EmptyState
      scene="closedDoor"
      title={t("account.deletionPending.title")}
      message={t("account.deletionPending.message", { date: formatDate(purgeAt, "d MMMM") })}
    >
      <Button
        label={t("account.deletionPending.action")}
        isBusy={cancelDeletion.isPending}
        onPress={() => cancelDeletion.mutate()}
      />
    </EmptyState>
  );
}

/** All that a suspended member, or one whose deletion is pending, sees of the app. */
export function RestrictedAccountScreen({ navigation }: ScreenProps<"RestrictedAccount">) {
  const { t } = useTranslation();
  const profile = useProfile();
  const hasOpenPlan = useHasOpenSafetyPlan();
  useRestrictedAccountCleanup();
  if (!profile) return null;

  return (
    <Screen
      title={t("common.appName")}
      action={
        hasOpenPlan && (
          <IconButton
            icon="shield"
            label={t("common.safetyKit")}
            onPress={() => navigation.navigate("SafetyKit")}
          />
        )
      }
    >
      <SafetyActivityBar />
      <ScrollBody>
        {profile.purgeAt ? (
          <DeletionNotice purgeAt={profile.purgeAt} />
        ) : (
          <EmptyState
            scene="closedDoor"
            title={t("account.suspended.title")}
            message={t("account.suspended.message")}
          />
        )}
        {profile.suspensionReason && <ModeratorNote reason={profile.suspensionReason} />}
        <Card>
          <AccountActions />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
