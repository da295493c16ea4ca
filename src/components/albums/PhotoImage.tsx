import { Image, type ImageProps } from "expo-image";
import { useMemo } from "react";

import { getApiUrl, getAuthHeaders } from "@/services/http";

const FILL = { flex: 1 };

interface PhotoImageProps extends Pick<
  ImageProps,
  "contentFit" | "allowDownscaling" | "onLoad" | "onError"
> {
  /** A photo's `imageUrl` or `thumbnailUrl`. */
  url: string;
}

/**
 * Fills its parent. Photos are cached in memory only: a copy on disk would outlive a sign-out, a
 * block or the photo's deletion.
 */
export function PhotoImage({ url, ...props }: PhotoImageProps) {
  const source = useMemo(() => ({ uri: getApiUrl(url), headers: getAuthHeaders() }), [url]);
  return (
    <Image source={source} cachePolicy="memory" accessibilityLabel="" style={FILL} {...props} />
  );
}
