import { CHUNK_SECONDS, measureLevel, type Samples } from "./format";

const SPEECH_LEVEL = 0.02;
const SUPPRESSED_GAIN = 0.05;
/** Covers the output and input latency of a phone, and the reverberation of a room. */
const ECHO_TAIL_SECONDS = 0.25;

/** Attenuates the microphone while the loudspeaker plays the other side's speech. */
export class EchoSuppressor {
  private suppressionEndTime = 0;
  private gain = 1;

  registerPlayback(samples: Samples, startTime: number): void {
    if (measureLevel(samples) < SPEECH_LEVEL) return;
    this.suppressionEndTime = startTime + CHUNK_SECONDS + ECHO_TAIL_SECONDS;
  }

  /** A change of gain is ramped across the chunk, because a step would click. */
  processCapture(samples: Samples, now: number): Samples {
    const startGain = this.gain;
    const endGain = now < this.suppressionEndTime ? SUPPRESSED_GAIN : 1;
    this.gain = endGain;
    return samples.map(
      (sample, index) => sample * (startGain + ((endGain - startGain) * index) / samples.length),
    );
  }
}
