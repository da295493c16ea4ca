import { useTranslation } from "react-i18next";

import { useSetSelection } from "@/hooks/albums/useAttendeeSelections";
import type { SelectionCandidate } from "@/services/generated/api";
import { useIsOffline } from "@/stores/connectivity.store";

import { ReportMenuButton } from "../moderation/ReportMenuButton";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { MemberRow } from "../ui/MemberRow";
import { Row } from "../ui/Stack";
import { Tag } from "../ui/Tag";

interface CandidateRowProps {
  gatheringId: string;
  candidate: SelectionCandidate;
}

export function CandidateRow({ gatheringId, candidate }: CandidateRowProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { profile, isSelected, isConnected } = candidate;
  const selection = useSetSelection(gatheringId, profile.id);
  const label = t(isSelected ? "albums.selection.selected" : "albums.selection.select");

  return (
    <Card padding="md">
      <MemberRow alias={profile.alias} interests={profile.publicInterests}>
        <Row gap="none">
          {isConnected ? (
            <Tag label={t("albums.selection.connected")} tone="warning" />
          ) : (
            <Button
              label={label}
              accessibilityLabel={`${label} ${profile.alias}`}
              tone={isSelected ? "primary" : "secondary"}
              isCompact
              isBusy={selection.isPending}
              isDisabled={isOffline}
              onPress={() => selection.mutate(!isSelected)}
            />
          )}
          <ReportMenuButton targetType="user" targetId={profile.id} alias={profile.alias} />
        </Row>
      </MemberRow>
    </Card>
  );
}
