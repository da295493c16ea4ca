export function AppointmentReminders() {
  return null;
}
