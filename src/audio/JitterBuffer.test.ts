import { CHUNK_SECONDS } from "./format";
import { JitterBuffer } from "./JitterBuffer";

/** Returns each chunk's start time in milliseconds, or null. */
function scheduleArrivals(arrivalsMs: number[], buffer = new JitterBuffer()) {
  return arrivalsMs.map((arrivalMs, sequence) => {
    const startTime = buffer.scheduleChunk(sequence, arrivalMs / 1000);
    return startTime === null ? null : Math.round(startTime * 1000);
  });
}

test("chunks that arrive with jitter play back to back", () => {
  expect(scheduleArrivals([0, 70, 80, 150, 161])).toEqual([40, 80, 120, 160, 200]);
});

test("an underrun increases the delay", () => {
  expect(scheduleArrivals([0, 100])).toEqual([40, 160]);
});

test("a pause in speech does not increase the delay", () => {
  const buffer = new JitterBuffer();
  buffer.scheduleChunk(0, 0);

  expect(buffer.scheduleChunk(50, 2)).toBeCloseTo(2.04);
});

test("the delay returns to its minimum on a steady network", () => {
  const buffer = new JitterBuffer();
  const steadyArrivals = Array.from({ length: 200 }, (_, index) => 100 + index * 40);
  scheduleArrivals([0, ...steadyArrivals], buffer);

  expect(buffer.scheduleChunk(500, 20)).toBeCloseTo(20.04);
});

test("a burst after a stall leaves at most 200 ms of audio queued", () => {
  const [, ...burst] = scheduleArrivals([0, ...Array<number>(125).fill(5000)]);

  const playedCount = burst.filter((startTime) => startTime !== null).length;
  expect(playedCount * CHUNK_SECONDS).toBeLessThanOrEqual(0.2);
});

test("a repeated chunk is discarded", () => {
  const buffer = new JitterBuffer();
  buffer.scheduleChunk(7, 0);

  expect(buffer.scheduleChunk(7, 0.01)).toBeNull();
});
