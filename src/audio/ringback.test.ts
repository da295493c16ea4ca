import { CHUNK_SECONDS } from "./format";
import { createRingbackChunk } from "./ringback";

test.each([
  [0, true],
  [0.96, true],
  [1, false],
  [4.96, false],
  [5, true],
])("at %d s the tone is audible: %s", (seconds, expected) => {
  const sequence = Math.round(seconds / CHUNK_SECONDS);

  expect(createRingbackChunk(sequence) !== null).toBe(expected);
});
