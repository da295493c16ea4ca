/** Writes assets/ringtone.wav: a marimba phrase in 16-bit PCM, which both platforms accept. */
import { writeFileSync } from "node:fs";

import { encodeWav } from "./wav";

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

function samplePhrase(seconds: number): number {
  const level = NOTE_FREQUENCIES.reduce(
    (sum, frequency, noteIndex) => sum + sampleNote(frequency, seconds - noteIndex * NOTE_SECONDS),
    0,
  );
  return level * AMPLITUDE;
}

const phrase = Array.from({ length: SAMPLE_RATE * PHRASE_SECONDS }, (_, index) =>
  samplePhrase(index / SAMPLE_RATE),
);
const samples = Array.from({ length: PHRASE_COUNT }, () => phrase).flat();
writeFileSync("assets/ringtone.wav", encodeWav(samples, SAMPLE_RATE));
