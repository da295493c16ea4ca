import { useState } from "react";

import { useIsOffline } from "@/stores/connectivity.store";

import type { PagedQuery } from "./usePagedQuery";

/** Returns the FlashList props for pull to refresh and for loading on scroll. */
export function useListLoading(query: PagedQuery<unknown>) {
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return {
    refreshing: isRefreshing && !isOffline,
    onRefresh: refreshList,
    onEndReached: loadNextPage,
  };
}
