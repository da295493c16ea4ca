import { CHUNK_SAMPLE_COUNT, type Samples } from "./format";

/** Regroups the microphone's buffers, whose length the platform chooses, into whole chunks. */
export class Chunker {
  private remainder: Samples = new Float32Array(0);

  append(samples: Samples): Samples[] {
    const joined = new Float32Array(this.remainder.length + samples.length);
    joined.set(this.remainder);
    joined.set(samples, this.remainder.length);

    const chunkCount = Math.floor(joined.length / CHUNK_SAMPLE_COUNT);
    this.remainder = joined.slice(chunkCount * CHUNK_SAMPLE_COUNT);
    return Array.from({ length: chunkCount }, (_, index) =>
      joined.slice(index * CHUNK_SAMPLE_COUNT, (index + 1) * CHUNK_SAMPLE_COUNT),
    );
  }
}
