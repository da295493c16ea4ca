import { useOwnSignal } from "./useOwnSignal";

export function useIsSignalActive(): boolean {
  return Boolean(useOwnSignal().data);
}
