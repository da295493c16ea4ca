import { CHUNK_SECONDS } from "./format";

const MIN_DELAY_SECONDS = 0.04;
const MAX_DELAY_SECONDS = 0.2;
const DELAY_INCREASE_SECONDS = 0.02;
/** Per chunk that arrives on time: one increase is undone in four seconds. */
const DELAY_DECAY_SECONDS = 0.0002;
const MAX_BACKLOG_SECONDS = 2 * CHUNK_SECONDS;

/**
 * Chooses when each received chunk plays. The audio itself waits in the playback queue, so no timer
 * is needed. The delay grows after an underrun and shrinks while the network is steady.
 */
export class JitterBuffer {
  private delay = MIN_DELAY_SECONDS;
  private queueEndTime = 0;
  private lastSequence = -Infinity;

  /** Returns the chunk's start time on the clock of `now`, in seconds, or null to discard it. */
  scheduleChunk(sequence: number, now: number): number | null {
    if (sequence <= this.lastSequence) return null;
    // The sender skips sequence numbers during silence, so a gap is a pause and not an underrun.
    const isContiguous = sequence === this.lastSequence + 1;
    this.lastSequence = sequence;

    if (this.queueEndTime > now) {
      this.delay = Math.max(MIN_DELAY_SECONDS, this.delay - DELAY_DECAY_SECONDS);
    } else {
      if (isContiguous) {
        this.delay = Math.min(MAX_DELAY_SECONDS, this.delay + DELAY_INCREASE_SECONDS);
      }
      this.queueEndTime = now + this.delay;
    }

    // A burst after a stall would otherwise delay the rest of the call.
    if (this.queueEndTime - now > this.delay + MAX_BACKLOG_SECONDS) return null;
    const startTime = this.queueEndTime;
    this.queueEndTime += CHUNK_SECONDS;
    return startTime;
  }
}
