import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor?: string) => Promise<Page<Item>>;
  /** Keeps the pages on the device for offline reading. */
  isPersisted?: boolean;
  enabled?: boolean;
}

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Reads a keyset-paginated route. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  isPersisted,
  enabled,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    meta: { isPersisted },
    enabled,
  });
}
