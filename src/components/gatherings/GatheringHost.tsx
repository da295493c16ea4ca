export function GatheringHost() {
  return null;
}
