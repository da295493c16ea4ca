import { AppointmentReminders } from "@/components/appointments/AppointmentReminders";
import { CallHost } from "@/components/calls/CallHost";
import { GatheringHost } from "@/components/gatherings/GatheringHost";
import { NotificationHost } from "@/components/notifications/NotificationHost";
import { PhoneAwayHost } from "@/components/phoneAway/PhoneAwayHost";
import { useAgenda } from "@/hooks/gatherings/useGatherings";
import { useTimeZoneSync } from "@/hooks/profile/useAccount";
import { useVoicemailDownloadCleanup } from "@/hooks/voicemail/useVoicemails";

/** What runs for an active member, whichever screen is open. */
export function MemberServices() {
  useTimeZoneSync();
  useVoicemailDownloadCleanup();
  // Keeps the addresses on the device current, even if the plans tab is never opened.
  useAgenda("going");
  useAgenda("hosting");
  return (
    <>
      <AppointmentReminders />
      <CallHost />
      <GatheringHost />
      <NotificationHost />
      <PhoneAwayHost />
    </>
  );
}
