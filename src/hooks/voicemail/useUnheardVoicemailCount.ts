import { useQuery } from "@tanstack/react-query";

import { voicemailsApi } from "@/services/voicemails.api";

export function useUnheardVoicemailCount(): number {
  const { data } = useQuery({
    queryKey: ["unheard-voicemail-count"],
    queryFn: voicemailsApi.countUnheard,
    meta: { isPersisted: true },
  });
  return data?.count ?? 0;
}
