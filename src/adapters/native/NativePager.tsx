import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import PagerView from "react-native-pager-view";

import type { PagerProps } from "../views";

const FILL = { flex: 1 };

export function NativePager({ index, onIndexChange, children }: PagerProps) {
  const pager = useRef<PagerView>(null);
  const [initialIndex] = useState(index);

  useEffect(() => {
    pager.current?.setPage(index);
  }, [index]);

  return (
    <PagerView
      ref={pager}
      style={FILL}
      initialPage={initialIndex}
      onPageSelected={(event) => onIndexChange(event.nativeEvent.position)}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}
