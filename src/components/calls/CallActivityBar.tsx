export function CallActivityBar() {
  return null;
}
