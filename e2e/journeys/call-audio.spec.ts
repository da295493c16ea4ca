import type { Page } from "@playwright/test";

import { createMicrophoneOptions, isAudible, observeAudio, takeReadings } from "../support/audio";
import { startCall, toggleMute } from "../support/calls";
import { expect, test } from "../support/fixtures";

const MELODY = [500, 1500, 1000];

test.use({
  launchOptions: createMicrophoneOptions(MELODY.map((frequency) => ({ frequency, seconds: 0.5 }))),
});

/** Both pages have the same microphone, so the listener is muted. */
async function startOneWayCall(speaker: Page, listener: Page) {
  await observeAudio(listener);
  await startCall(speaker, listener, "juniper");
  await toggleMute(listener);
}

async function waitForMelody(page: Page) {
  const notes: number[] = [];
  await takeReadings(page, "played");
  await expect(async () => {
    for (const { frequency } of (await takeReadings(page, "played")).filter(isAudible)) {
      if (MELODY.includes(frequency) && frequency !== notes.at(-1)) notes.push(frequency);
    }
    expect(notes.join()).toContain([...MELODY, ...MELODY].join());
  }).toPass({ timeout: 30_000 });
}

test("a melody at one microphone is played at the other end", async ({ openApp }) => {
  const [wren, juniper] = [await openApp("wren"), await openApp("juniper")];

  await startOneWayCall(wren, juniper);

  await waitForMelody(juniper);
});

test("the other end hears silence during mute", async ({ openApp }) => {
  const [wren, juniper] = [await openApp("wren"), await openApp("juniper")];
  await startOneWayCall(wren, juniper);
  await waitForMelody(juniper);

  await toggleMute(wren);

  // The melody has no rests, so two seconds without a sound cannot be part of it.
  await expect(async () => {
    await takeReadings(juniper, "played");
    await juniper.waitForFunction(() => window.audioReadings.played.length > 500);
    const peaks = (await takeReadings(juniper, "played")).map(({ peak }) => peak);
    expect(Math.max(...peaks)).toBe(0);
  }).toPass({ timeout: 30_000 });
});
