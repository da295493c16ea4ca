import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { describeError, hasErrorCode, isAccessError } from "@/services/errors";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ScrollBody } from "./ScrollBody";
import { Skeleton } from "./Skeleton";

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult, "error" | "isPaused" | "isFetching"> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  /** Replaces "No longer available" when the server hides or denies the data. */
  unavailable?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, offline, error and unavailable states. Cached data outlasts a failure. */
export function QueryView<Data>({ query, unavailable, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();

  if (isAccessError(query.error)) {
    return (
      <ScrollBody>
        {unavailable ?? (
          <EmptyState
            scene="closedDoor"
            title={t("common.unavailable.title")}
            message={t("common.unavailable.message")}
          />
        )}
      </ScrollBody>
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (!query.error && !query.isPaused) return <Skeleton />;

  const isOffline = query.isPaused || hasErrorCode(query.error, "network");
  return (
    <ScrollBody>
      <EmptyState
        scene="rain"
        title={t(isOffline ? "common.offline.emptyTitle" : "common.errorTitle")}
        message={isOffline ? t("common.offline.emptyMessage") : describeError(query.error)}
      >
        <Button
          label={t("common.retry")}
          tone="secondary"
          isBusy={query.isFetching}
          onPress={() => query.refetch()}
        />
      </EmptyState>
    </ScrollBody>
  );
}
