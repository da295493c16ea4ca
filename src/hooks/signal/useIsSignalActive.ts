export function useIsSignalActive(): boolean {
  return false;
}
