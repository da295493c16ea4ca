/**
 * A query that is off screen is not refetched, so offline it would keep showing the content of a
 * member who has since been hidden, by a block or by a deletion.
 */
import { queryClient } from "./queryClient";

/** For the member's own block. It includes the long lists that wait for their screen to refetch. */
export function clearInactiveQueries(): void {
  void queryClient.resetQueries({ type: "inactive" });
}

/** For any other change. A mounted long list keeps its pages, and so its scroll position. */
export function removeUnmountedQueries(): void {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
}
