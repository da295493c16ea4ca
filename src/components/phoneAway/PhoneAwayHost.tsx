export function PhoneAwayHost() {
  return null;
}
