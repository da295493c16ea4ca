import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { PagedQuery } from "@/hooks/usePagedQuery";
import { useIsOffline } from "@/stores/connectivity.store";
import { spacing } from "@/theme/tokens";

import { Button } from "./Button";
import { QueryView } from "./QueryView";

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  /** `previousItem` lets a row start a new group. Rows are recycled: give a stateful one a `key`. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
}

// The bottom padding clears a FloatingButton and the home indicator.
const CONTENT_STYLE = { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: 72 };
const SHOW_PREPENDED_ROWS = { disabled: true };

/** A virtualized list with every query state, pull to refresh, and loading on scroll. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  header,
  footer,
  empty,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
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

  const listFooter = (
    <View style={styles.group}>
      {query.hasNextPage && (
        <Button
          label={t("common.showMore")}
          tone="plain"
          isBusy={query.isFetchingNextPage}
          onPress={loadNextPage}
        />
      )}
      {footer}
    </View>
  );

  return (
    <QueryView query={query}>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => (
            <View style={styles.group}>{renderItem(item, items[index - 1])}</View>
          )}
          ListHeaderComponent={header ? <View style={styles.group}>{header}</View> : null}
          ListEmptyComponent={<View style={styles.group}>{empty}</View>}
          ListFooterComponent={listFooter}
          contentContainerStyle={CONTENT_STYLE}
          maintainVisibleContentPosition={SHOW_PREPENDED_ROWS}
          keyboardShouldPersistTaps="handled"
          refreshing={isRefreshing && !isOffline}
          onRefresh={refreshList}
          onEndReached={loadNextPage}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md, paddingBottom: spacing.md } });
