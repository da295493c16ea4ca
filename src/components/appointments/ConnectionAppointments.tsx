export function ConnectionAppointments(_props: { connectionId: string }) {
  return null;
}
