import { useTranslation } from "react-i18next";

import type { PagedQuery } from "@/hooks/usePagedQuery";

import { Button } from "./Button";

export function NextPageButton({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t("common.showMore")}
      tone="plain"
      isBusy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
