import { useQuery } from "@tanstack/react-query";

import { listingsApi } from "@/services/listings.api";

export function usePendingResponseCount(): number {
  const { data } = useQuery({
    queryKey: ["pending-response-count"],
    queryFn: listingsApi.countPendingResponses,
  });
  return data?.count ?? 0;
}
