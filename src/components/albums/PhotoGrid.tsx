import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useListLoading } from "@/hooks/useListLoading";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import type { Photo } from "@/services/generated/api";
import { radius, spacing } from "@/theme/tokens";

import { PhotoImage } from "./PhotoImage";
import { Icon } from "../ui/Icon";
import { NextPageButton } from "../ui/NextPageButton";
import { SpringPressable } from "../ui/SpringPressable";

const COLUMN_COUNT = 3;
const CELL_PADDING = 2;
const CONTENT_STYLE = {
  flexGrow: 1,
  paddingHorizontal: spacing.lg - CELL_PADDING,
  paddingBottom: spacing.lg,
};

interface PhotoCellProps {
  photo: Photo;
  index: number;
  onOpen: (photoId: string) => void;
}

const PhotoCell = memo(function PhotoCell({ photo, index, onOpen }: PhotoCellProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.cell}>
      <SpringPressable
        label={t("albums.photoBy", { number: index + 1, alias: photo.uploader.alias })}
        onPress={() => onOpen(photo.id)}
        style={styles.tile}
      >
        <View style={styles.placeholder}>
          <Icon name="image" color="outlineStrong" />
        </View>
        <PhotoImage url={photo.thumbnailUrl} />
      </SpringPressable>
    </View>
  );
});

interface PhotoGridProps {
  query: PagedQuery<Photo>;
  header: ReactElement;
  empty: ReactElement;
  /** Keep its identity stable, or every cell renders again. */
  onOpen: (photoId: string) => void;
}

/** A virtualized grid of thumbnails. */
export function PhotoGrid({ query, header, empty, onOpen }: PhotoGridProps) {
  const loadingProps = useListLoading(query);

  return (
    <FlatList
      data={query.data}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <PhotoCell photo={item} index={index} onOpen={onOpen} />}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={<NextPageButton query={query} />}
      contentContainerStyle={CONTENT_STYLE}
      {...loadingProps}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: CELL_PADDING },
  tile: {
    aspectRatio: 1,
    borderRadius: radius.sm,
    backgroundColor: theme.colors.surfaceMuted,
    overflow: "hidden",
  },
  placeholder: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
}));
