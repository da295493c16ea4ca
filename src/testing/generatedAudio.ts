import { CHUNK_SAMPLE_COUNT, SAMPLE_RATE, type Samples } from "@/audio/format";

export function createTone(amplitude = 0.5, length = CHUNK_SAMPLE_COUNT): Samples {
  return Float32Array.from(
    { length },
    (_, index) => amplitude * Math.sin((2 * Math.PI * 440 * index) / SAMPLE_RATE),
  );
}
