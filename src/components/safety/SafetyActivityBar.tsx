export function SafetyActivityBar() {
  return null;
}
