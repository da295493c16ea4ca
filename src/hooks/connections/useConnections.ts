import { useMutation, useQuery } from "@tanstack/react-query";

import { connectionsApi } from "@/services/connections.api";

import { usePagedQuery } from "../usePagedQuery";

export function useConnections() {
  return usePagedQuery({
    queryKey: ["connections"],
    fetchPage: connectionsApi.list,
    isPersisted: true,
  });
}

export function useConnection(id: string) {
  return useQuery({ queryKey: ["connection", id], queryFn: () => connectionsApi.get(id) });
}

export function useRemoveConnection(id: string) {
  return useMutation({ mutationFn: () => connectionsApi.remove(id) });
}
