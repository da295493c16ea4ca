import { useState } from "react";

import { useIsOffline } from "@/stores/connectivity.store";

import type { PagedQuery } from "./usePagedQuery";

/** The screen in view, and two on each side. FlatList's default keeps 21 screens mounted. */
const MOUNTED_SCREEN_COUNT = 5;

/** Returns the FlatList props for pull to refresh, and for loading and mounting on scroll. */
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
    windowSize: MOUNTED_SCREEN_COUNT,
  };
}
