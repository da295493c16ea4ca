/** Feeds known audio to Chromium's fake microphone, and observes what a page captures and plays. */
import { mkdtempSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { LaunchOptions, Page } from "@playwright/test";

import { chromiumOptions } from "../../scripts/chromium";
import { encodeWav } from "../../scripts/wav";

const SAMPLE_RATE = 48_000;
const AMPLITUDE = 12_000;
const AUDIBLE_PEAK = 0.05;

export interface Tone {
  /** 0 is silence. */
  frequency: number;
  seconds: number;
}

interface Reading {
  time: number;
  peak: number;
  frequency: number;
}

type Readings = Record<"captured" | "played", Reading[]>;

declare global {
  interface Window {
    audioReadings: Readings;
  }
}

function sampleTone({ frequency, seconds }: Tone): number[] {
  return Array.from(
    { length: seconds * SAMPLE_RATE },
    (_, index) => AMPLITUDE * Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE),
  );
}

/** Returns the options of a Chromium whose microphone loops `tones`. */
export function createMicrophoneOptions(tones: Tone[]): LaunchOptions {
  const path = join(mkdtempSync(join(tmpdir(), "porchlight-")), "microphone.wav");
  writeFileSync(path, encodeWav(tones.flatMap(sampleTone), SAMPLE_RATE));
  const args = [...chromiumOptions.args, `--use-file-for-fake-audio-capture=${path}`];
  return { ...chromiumOptions, args };
}

/** Taps the page's Web Audio graph at the microphone and at the output. Call it before the call. */
export function observeAudio(page: Page) {
  return page.evaluate(() => {
    window.audioReadings = { captured: [], played: [] };
    const analysers = new Map<keyof Readings, AnalyserNode>();

    AudioNode.prototype.connect = new Proxy(AudioNode.prototype.connect, {
      apply(connect, source: AudioNode, args) {
        const isCaptured = source instanceof MediaStreamAudioSourceNode;
        if (isCaptured || args[0] instanceof AudioDestinationNode) {
          const side = isCaptured ? "captured" : "played";
          const analyser =
            analysers.get(side) ??
            new AnalyserNode(source.context, { fftSize: 512, smoothingTimeConstant: 0 });
          analysers.set(side, analyser);
          Reflect.apply(connect, source, [analyser]);
        }
        return Reflect.apply(connect, source, args);
      },
    });

    setInterval(() => {
      for (const [side, analyser] of analysers) {
        const samples = new Float32Array(analyser.fftSize);
        const spectrum = new Float32Array(analyser.frequencyBinCount);
        analyser.getFloatTimeDomainData(samples);
        analyser.getFloatFrequencyData(spectrum);
        const loudestBin = spectrum.indexOf(Math.max(...spectrum));
        window.audioReadings[side].push({
          time: Date.now(),
          peak: Math.max(...samples),
          frequency: (loudestBin * analyser.context.sampleRate) / analyser.fftSize,
        });
      }
    }, 4);
  });
}

/** Returns the readings since the previous call. */
export function takeReadings(page: Page, side: keyof Readings): Promise<Reading[]> {
  return page.evaluate((key) => window.audioReadings[key].splice(0), side);
}

export function isAudible({ peak }: Reading): boolean {
  return peak > AUDIBLE_PEAK;
}
