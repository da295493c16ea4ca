import { useNavigation } from "@react-navigation/native";
import {
  type InfiniteData,
  type QueryKey,
  type QueryState,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";

import { queryClient, SHORT_LIST_PAGE_COUNT } from "@/services/queryClient";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor?: string) => Promise<Page<Item>>;
  /** Keeps the first pages on the device for offline reading. */
  isPersisted?: boolean;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** A running fetch must restart instead: its result would mark the outdated list as fresh. */
function canDeferRefetch({ data, isInvalidated, fetchStatus }: QueryState<InfiniteData<unknown>>) {
  const isLong = data !== undefined && data.pages.length > SHORT_LIST_PAGE_COUNT;
  return isLong && isInvalidated && fetchStatus === "idle";
}

function runDeferredRefetch(queryKey: QueryKey): void {
  const state = queryClient.getQueryState<InfiniteData<unknown>>(queryKey);
  if (state && canDeferRefetch(state)) void queryClient.refetchQueries({ queryKey, exact: true });
}

/** Reads a keyset-paginated route. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  isPersisted,
  enabled = true,
  ...queryOptions
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  // useIsFocused would re-render the rows of both lists on each tab change.
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener("focus", () => runDeferredRefetch(queryKey)),
    [navigation, queryKey],
  );

  return useInfiniteQuery({
    ...queryOptions,
    queryKey,
    // TanStack Query stops a superseded refetch between two pages only if `signal` has been read.
    queryFn: ({ pageParam, signal }) =>
      signal.aborted ? Promise.reject(signal.reason) : fetchPage(pageParam || undefined),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    meta: { isPersisted },
    // Tabs stay mounted, so a long list waits for its screen instead of refetching on each write.
    enabled: ({ state }) => enabled && (navigation.isFocused() || !canDeferRefetch(state)),
  });
}
