export function VoicemailPage() {
  return null;
}
