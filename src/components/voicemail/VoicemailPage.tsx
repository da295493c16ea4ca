import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAvailability } from "@/hooks/voicemail/useAvailability";
import { useVoicemailPlayback } from "@/hooks/voicemail/useVoicemailPlayback";
import { useMissedCalls } from "@/hooks/voicemail/useVoicemails";

import { AvailabilityCard } from "./AvailabilityCard";
import { MissedCallCard } from "./MissedCallCard";
import { VoicemailCard } from "./VoicemailCard";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { ListRow } from "../ui/ListRow";
import { PagedList } from "../ui/PagedList";
import { Section } from "../ui/Section";

function AvailabilitySummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: availability } = useAvailability();
  const openSchedule = () => navigation.navigate("CallSchedule");
  if (availability) return <AvailabilityCard availability={availability} onEdit={openSchedule} />;
  // The CallSchedule screen has the loading and error states.
  return (
    <Card>
      <ListRow icon="phone" title={t("voicemail.availability.title")} onPress={openSchedule} />
    </Card>
  );
}

/** The answering machine. */
export function VoicemailPage() {
  const { t } = useTranslation();
  const calls = useMissedCalls();
  const playback = useVoicemailPlayback(calls.data);
  return (
    <PagedList
      query={calls}
      getKey={({ id }) => id}
      renderItem={(call) =>
        call.voicemail ? (
          <VoicemailCard call={call} voicemail={call.voicemail} playback={playback} />
        ) : (
          <MissedCallCard call={call} />
        )
      }
      header={
        <>
          <AvailabilitySummary />
          {calls.data?.length !== 0 && <Section title={t("voicemail.messages")} />}
        </>
      }
      empty={
        <EmptyState
          scene="telephone"
          title={t("voicemail.empty.title")}
          message={t("voicemail.empty.message")}
        />
      }
    />
  );
}
