import { type ReactElement, type ReactNode } from "react";
import { FlatList, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useListLoading } from "@/hooks/useListLoading";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import { spacing } from "@/theme/tokens";

import { NextPageButton } from "./NextPageButton";
import { QueryView } from "./QueryView";

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  /** `previousItem` lets a row start a new group. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactElement;
}

// The bottom padding clears a FloatingButton and the home indicator.
const CONTENT_STYLE = {
  flexGrow: 1,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.md,
  paddingBottom: 72,
};
const EMPTY_FOOTER_STYLE = { paddingTop: spacing.md };

/** A virtualized list with every query state, pull to refresh, and loading on scroll. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  header,
  footer,
  empty,
}: PagedListProps<Item>) {
  const loadingProps = useListLoading(query);

  const listFooter = (
    <View style={styles.group}>
      <NextPageButton query={query} />
      {footer}
    </View>
  );

  return (
    <QueryView query={query}>
      {(items) => (
        <FlatList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => (
            <View style={styles.group}>{renderItem(item, items[index - 1])}</View>
          )}
          ListHeaderComponent={header ? <View style={styles.group}>{header}</View> : null}
          ListEmptyComponent={empty}
          ListFooterComponent={listFooter}
          ListFooterComponentStyle={items.length === 0 && EMPTY_FOOTER_STYLE}
          contentContainerStyle={CONTENT_STYLE}
          keyboardShouldPersistTaps="handled"
          {...loadingProps}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md, paddingBottom: spacing.md } });
