import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  FlatList,
  type LayoutRectangle,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  View,
} from "react-native";

import type { Photo } from "@/services/generated/api";

import { ZoomablePhoto } from "./ZoomablePhoto";

const FILL = { flex: 1 };
const SETTLED_TOLERANCE_POINTS = 1;

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
}

function PageList({
  photos,
  index,
  onIndexChange,
  size: { width, height },
}: PhotoPagerProps & { size: LayoutRectangle }) {
  const { t } = useTranslation();
  const list = useRef<FlatList<Photo>>(null);
  const [initialIndex] = useState(index);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: index * width, animated: false });
  }, [index, width]);

  function reportSettledPage({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.x;
    const pageIndex = Math.round(offset / width);
    if (Math.abs(offset - pageIndex * width) <= SETTLED_TOLERANCE_POINTS) onIndexChange(pageIndex);
  }

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={photos}
      extraData={index}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index: pageIndex }) => (
        <View style={{ width, height }} aria-hidden={pageIndex !== index}>
          <ZoomablePhoto
            url={item.imageUrl}
            label={t("albums.photoBy", { number: pageIndex + 1, alias: item.uploader.alias })}
          />
        </View>
      )}
      getItemLayout={(_data, pageIndex) => ({
        index: pageIndex,
        length: width,
        offset: pageIndex * width,
      })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={5}
      onScroll={reportSettledPage}
      onMomentumScrollEnd={reportSettledPage}
    />
  );
}

/** Swipes through the photos. Unlike the Pager adapter, it mounts only the nearest pages. */
export function PhotoPager(props: PhotoPagerProps) {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  return (
    <View testID="photo-pager" style={FILL} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {size && size.width > 0 && <PageList key={size.width} size={size} {...props} />}
    </View>
  );
}
