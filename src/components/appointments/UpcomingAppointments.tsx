import { AppointmentList } from "./AppointmentList";

/** The calls and meetings of every connection, at the top of the agenda. */
export function UpcomingAppointments() {
  return <AppointmentList />;
}
