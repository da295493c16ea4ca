import { useIsFocused } from "@react-navigation/native";
import {
  type InfiniteData,
  type QueryKey,
  type QueryState,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { SHORT_LIST_PAGE_COUNT } from "@/services/queryClient";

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
}

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** A running fetch must restart instead: its result would mark the outdated list as fresh. */
function canDeferRefetch({ data, isInvalidated, fetchStatus }: QueryState<InfiniteData<unknown>>) {
  const isLong = data !== undefined && data.pages.length > SHORT_LIST_PAGE_COUNT;
  return isLong && isInvalidated && fetchStatus === "idle";
}

/** Reads a keyset-paginated route. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  isPersisted,
  enabled = true,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey,
    // TanStack Query stops a superseded refetch between two pages only if `signal` has been read.
    queryFn: ({ pageParam, signal }) =>
      signal.aborted ? Promise.reject(signal.reason) : fetchPage(pageParam || undefined),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    meta: { isPersisted },
    // Tabs stay mounted, so a long list waits for its screen instead of refetching on each write.
    enabled: ({ state }) => enabled && (isFocused || !canDeferRefetch(state)),
  });
}
