export function useUnheardVoicemailCount(): number {
  return 0;
}
