export const SAMPLE_RATE = 16_000;
export const CHUNK_SECONDS = 0.04;
export const CHUNK_SAMPLE_COUNT = SAMPLE_RATE * CHUNK_SECONDS;

/** Mono samples from -1 to 1, at SAMPLE_RATE. */
export type Samples = Float32Array<ArrayBuffer>;

/** The root mean square of `samples`. */
export function measureLevel(samples: Samples): number {
  let sum = 0;
  for (const sample of samples) sum += sample * sample;
  return samples.length > 0 ? Math.sqrt(sum / samples.length) : 0;
}
