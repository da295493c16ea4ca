import { WaveFile } from "wavefile";

/** Returns a mono WAV file. `samples` are in the 16-bit range. */
export function encodeWav(samples: number[], sampleRate: number): Uint8Array {
  const file = new WaveFile();
  file.fromScratch(1, sampleRate, "16", samples.map(Math.round));
  return file.toBuffer();
}
