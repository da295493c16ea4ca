import { CHUNK_SAMPLE_COUNT, CHUNK_SECONDS, SAMPLE_RATE, type Samples } from "./format";

/** The European ringing tone: 425 Hz, one second on and four off. */
const FREQUENCY_HZ = 425;
const TONE_CHUNK_COUNT = 1 / CHUNK_SECONDS;
const PERIOD_CHUNK_COUNT = 5 / CHUNK_SECONDS;
const AMPLITUDE = 0.15;

/** Returns null between tones. */
export function createRingbackChunk(sequence: number): Samples | null {
  const chunkIndex = sequence % PERIOD_CHUNK_COUNT;
  if (chunkIndex >= TONE_CHUNK_COUNT) return null;
  return Float32Array.from({ length: CHUNK_SAMPLE_COUNT }, (_, index) => {
    const time = (chunkIndex * CHUNK_SAMPLE_COUNT + index) / SAMPLE_RATE;
    return AMPLITUDE * Math.sin(2 * Math.PI * FREQUENCY_HZ * time);
  });
}
