export function UpcomingAppointments() {
  return null;
}
