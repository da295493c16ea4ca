import { measureLevel, type Samples } from "./format";

/** About -54 dBFS: below a whisper. */
const SILENCE_LEVEL = 0.002;
/** Keeps the ends of words, and the short pauses between them. */
const HANGOVER_CHUNK_COUNT = 10;

/** Passes speech and the hangover after it. It starts closed. */
export class SilenceGate {
  private silentChunkCount = HANGOVER_CHUNK_COUNT;

  shouldSend(chunk: Samples): boolean {
    this.silentChunkCount = measureLevel(chunk) < SILENCE_LEVEL ? this.silentChunkCount + 1 : 0;
    return this.silentChunkCount <= HANGOVER_CHUNK_COUNT;
  }
}
