import { Chunker } from "./Chunker";
import { decodeChunk, encodeChunk } from "./codec";
import { EchoSuppressor } from "./EchoSuppressor";
import { CHUNK_SAMPLE_COUNT, measureLevel, type Samples } from "./format";
import { JitterBuffer } from "./JitterBuffer";
import { createRingbackChunk } from "./ringback";
import { SilenceGate } from "./SilenceGate";

export interface AudioPacket {
  sequence: number;
  data: string;
}

export interface AudioOutput {
  /** The playback clock, in seconds. */
  getCurrentTime: () => number;
  /** `startTime` is on the playback clock. */
  playChunk: (samples: Samples, startTime: number) => void;
}

export interface CaptureSettings {
  mode: "ringback" | "sending" | "discarding";
  isSpeakerOn: boolean;
}

/** Both directions of one call's audio, between the device and the network. */
export class CallStream {
  private readonly chunker = new Chunker();
  private readonly silenceGate = new SilenceGate();
  private readonly echoSuppressor = new EchoSuppressor();
  private readonly ringbackJitterBuffer = new JitterBuffer();
  private readonly jitterBuffer = new JitterBuffer();
  private nextSequence = 0;

  constructor(private readonly output: AudioOutput) {}

  /** Returns the packets to send. The microphone also clocks the ringback tone. */
  processCapture(samples: Samples, { mode, isSpeakerOn }: CaptureSettings): AudioPacket[] {
    const packets: AudioPacket[] = [];
    for (const captured of this.chunker.append(samples)) {
      const sequence = this.nextSequence++;
      if (mode === "ringback") this.playRingback(sequence);
      if (mode !== "sending") continue;
      const chunk = isSpeakerOn
        ? this.echoSuppressor.processCapture(captured, this.output.getCurrentTime())
        : captured;
      if (this.silenceGate.shouldSend(chunk)) packets.push({ sequence, data: encodeChunk(chunk) });
    }
    return packets;
  }

  /** Returns the level of what will play, which is 0 for a discarded packet. */
  playPacket({ sequence, data }: AudioPacket): number {
    const chunk = decodeChunk(data);
    if (chunk?.length !== CHUNK_SAMPLE_COUNT) return 0;
    const startTime = this.jitterBuffer.scheduleChunk(sequence, this.output.getCurrentTime());
    if (startTime === null) return 0;
    this.output.playChunk(chunk, startTime);
    this.echoSuppressor.registerPlayback(chunk, startTime);
    return measureLevel(chunk);
  }

  private playRingback(sequence: number): void {
    const chunk = createRingbackChunk(sequence);
    if (!chunk) return;
    const startTime = this.ringbackJitterBuffer.scheduleChunk(
      sequence,
      this.output.getCurrentTime(),
    );
    if (startTime !== null) this.output.playChunk(chunk, startTime);
  }
}
