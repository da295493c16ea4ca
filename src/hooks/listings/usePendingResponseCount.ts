export function usePendingResponseCount(): number {
  return 0;
}
