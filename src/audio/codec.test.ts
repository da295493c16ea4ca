import { createTone } from "@/testing/generatedAudio";

import { decodeChunk, encodeChunk } from "./codec";
import { measureLevel } from "./format";

test.each([0.02, 0.9])("a tone of amplitude %d keeps 30 dB of signal to noise", (amplitude) => {
  const tone = createTone(amplitude);

  const decoded = decodeChunk(encodeChunk(tone));

  const noise = tone.map((sample, index) => sample - (decoded?.[index] ?? 0));
  expect(20 * Math.log10(measureLevel(tone) / measureLevel(noise))).toBeGreaterThan(30);
});

test("a sample out of range clips and does not wrap around", () => {
  expect(decodeChunk(encodeChunk(Float32Array.of(1.5)))?.[0]).toBeGreaterThan(0.95);
});

test("a chunk fits the relay's limit of 856 characters", () => {
  expect(encodeChunk(createTone())).toHaveLength(856);
});

test("invalid base64 decodes to null", () => {
  expect(decodeChunk("=a=")).toBeNull();
});
