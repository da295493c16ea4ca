/** Writes assets/ringtone.wav: a marimba phrase in 16-bit PCM, which both platforms accept. */
import { writeFileSync } from "node:fs";

const SAMPLE_RATE = 8000;
const PHRASE_SECONDS = 3;
/** iOS plays a notification's sound once, and replaces one of 30 seconds or more. */
const PHRASE_COUNT = 9;
const NOTE_SECONDS = 0.15;
/** In hertz. 0 is a rest. */
const NOTE_FREQUENCIES = [659, 784, 988, 784, 880, 0, 587, 740, 880, 740, 784];
const AMPLITUDE = 17_000;

function sampleNote(frequency: number, seconds: number): number {
  if (seconds < 0) return 0;
  const phase = 2 * Math.PI * frequency * seconds;
  const attack = Math.min(1, seconds / 0.003);
  const fundamental = Math.sin(phase) * Math.exp(-9 * seconds);
  const overtone = 0.3 * Math.sin(4 * phase) * Math.exp(-35 * seconds);
  return attack * (fundamental + overtone);
}

function renderPhrase(): Buffer {
  const sampleCount = SAMPLE_RATE * PHRASE_SECONDS;
  const phrase = Buffer.alloc(sampleCount * 2);
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const level = NOTE_FREQUENCIES.reduce(
      (sum, frequency, noteIndex) =>
        sum + sampleNote(frequency, sampleIndex / SAMPLE_RATE - noteIndex * NOTE_SECONDS),
      0,
    );
    phrase.writeInt16LE(Math.round(level * AMPLITUDE), sampleIndex * 2);
  }
  return phrase;
}

function createWavHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16); // Format chunk size.
  header.writeUInt16LE(1, 20); // Linear PCM.
  header.writeUInt16LE(1, 22); // Channel count.
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second.
  header.writeUInt16LE(2, 32); // Bytes per frame.
  header.writeUInt16LE(16, 34); // Bits per sample.
  header.write("data", 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

const samples = Buffer.concat(Array.from({ length: PHRASE_COUNT }, renderPhrase));
writeFileSync("assets/ringtone.wav", Buffer.concat([createWavHeader(samples.length), samples]));
