import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type InfiniteData, MutationCache, type Query, QueryClient } from "@tanstack/react-query";
import { milliseconds } from "date-fns/milliseconds";

import { cacheStorage } from "@/stores/persistence";
import { showToast } from "@/stores/toast.store";

import { describeError, isAccessError, isTransientError } from "./errors";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    mutationMeta: {
      /** The caller renders the error, so no toast is shown. */
      showsErrorInline?: boolean;
      /** The caller updates the cache itself. */
      skipsRefetch?: boolean;
    };
  }
}

const CACHE_LIFETIME_MS = milliseconds({ days: 14 });
/** A refetch reads a list's loaded pages one after another, so longer lists get special care. */
export const SHORT_LIST_PAGE_COUNT = 5;

/** Marks every query stale. Only the mounted ones refetch. */
export function refetchQueries(): void {
  void queryClient.invalidateQueries();
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: milliseconds({ seconds: 30 }),
      gcTime: CACHE_LIFETIME_MS,
      retry: (failureCount, error) => isTransientError(error) && failureCount < 1,
    },
    // Offline, a write fails at once instead of being sent at some later time.
    mutations: { networkMode: "always" },
  },
  mutationCache: new MutationCache({
    onError(error, _variables, _result, mutation) {
      if (!mutation.meta?.showsErrorInline) showToast(describeError(error), "error");
    },
    // A refusal also refetches: it usually means that the screen was out of date.
    onSettled(_data, error, _variables, _result, mutation) {
      if (!mutation.meta?.skipsRefetch && !isTransientError(error)) refetchQueries();
    },
  }),
});

/** Keeps the last good data through a failed refetch, but not once the server has withdrawn it. */
function shouldDehydrateQuery({ meta, state }: Query): boolean {
  return meta?.isPersisted === true && state.data !== undefined && !isAccessError(state.error);
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

/** Otherwise each start would parse, and then refetch, every page that was ever scrolled to. */
function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, SHORT_LIST_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, SHORT_LIST_PAGE_COUNT),
  };
}

export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: cacheStorage, key: "query-cache" }),
  maxAge: CACHE_LIFETIME_MS,
  dehydrateOptions: {
    shouldDehydrateQuery,
    shouldDehydrateMutation: () => false,
    serializeData: truncatePages,
  },
};
