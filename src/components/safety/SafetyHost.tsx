export function SafetyHost() {
  return null;
}
