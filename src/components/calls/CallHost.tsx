export function CallHost() {
  return null;
}
