import { mulaw } from "alawmulaw";

import type { Samples } from "./format";

const MAX_PCM_VALUE = 32_767;

/** Encodes `samples` as G.711 mu-law, in base64. */
export function encodeChunk(samples: Samples): string {
  const pcm = Int16Array.from(samples, (sample) =>
    Math.round(Math.max(-1, Math.min(1, sample)) * MAX_PCM_VALUE),
  );
  return btoa(String.fromCharCode(...mulaw.encode(pcm)));
}

/** Returns null if `data` is not valid base64. */
export function decodeChunk(data: string): Samples | null {
  try {
    const bytes = Uint8Array.from(atob(data), (character) => character.charCodeAt(0));
    return Float32Array.from(mulaw.decode(bytes), (value) => value / MAX_PCM_VALUE);
  } catch {
    return null;
  }
}
