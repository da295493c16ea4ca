import type { InfiniteData, QueryKey } from "@tanstack/react-query";

import { queryClient } from "@/services/queryClient";

import { flattenPages, type Page } from "./usePagedQuery";

/** Removes the cached item with `id` and, unless `item` is null, puts `item` first. */
export function replaceCachedItem<Item extends { id: string }>(
  queryKey: QueryKey,
  id: string,
  item: Item | null,
): void {
  queryClient.setQueryData<InfiniteData<Page<Item>>>(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, pageIndex) => {
          const otherItems = page.items.filter((cachedItem) => cachedItem.id !== id);
          return { ...page, items: item && pageIndex === 0 ? [item, ...otherItems] : otherItems };
        }),
      },
  );
}

/** Searches every paged query whose key starts with `queryKey`. */
export function findCachedItem<Item extends { id: string }>(
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((item) => item.id === id);
}
