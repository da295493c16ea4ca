import { createTone } from "@/testing/generatedAudio";

import { CallStream, type CaptureSettings } from "./CallStream";
import { decodeChunk, encodeChunk } from "./codec";
import { CHUNK_SAMPLE_COUNT, measureLevel } from "./format";

const EARPIECE: CaptureSettings = { mode: "sending", isSpeakerOn: false };
const SPEAKER: CaptureSettings = { mode: "sending", isSpeakerOn: true };
const SPEECH_PACKET = { sequence: 0, data: encodeChunk(createTone()) };

function createStream() {
  const output = { getCurrentTime: jest.fn(() => 0), playChunk: jest.fn() };
  return { stream: new CallStream(output), output };
}

/** Captures two chunks and measures the second, which follows any change of gain. */
function measureSentGain(stream: CallStream, settings: CaptureSettings) {
  const [, packet] = stream.processCapture(createTone(0.5, 2 * CHUNK_SAMPLE_COUNT), settings);
  const sent = decodeChunk(packet?.data ?? "") ?? new Float32Array();
  return measureLevel(sent) / measureLevel(createTone());
}

test("buffers of any length become whole, numbered chunks", () => {
  const { stream } = createStream();

  const packets = [100, 1000, 820].flatMap((length) =>
    stream.processCapture(createTone(0.5, length), EARPIECE),
  );

  expect(packets.map(({ sequence }) => sequence)).toEqual([0, 1, 2]);
});

test("silence is not sent", () => {
  const { stream } = createStream();

  expect(stream.processCapture(createTone(0.001), EARPIECE)).toEqual([]);
});

test("the 400 ms after speech are still sent", () => {
  const { stream } = createStream();
  stream.processCapture(createTone(), EARPIECE);

  expect(stream.processCapture(createTone(0, 20 * CHUNK_SAMPLE_COUNT), EARPIECE)).toHaveLength(10);
});

test("ringback is played and the microphone is not sent", () => {
  const { stream, output } = createStream();

  const packets = stream.processCapture(createTone(), { ...EARPIECE, mode: "ringback" });

  expect(packets).toEqual([]);
  expect(output.playChunk).toHaveBeenCalledTimes(1);
});

test("a packet of the wrong length is not played", () => {
  const { stream, output } = createStream();

  stream.playPacket({ sequence: 0, data: "AAAA" });

  expect(output.playChunk).not.toHaveBeenCalled();
});

test("the loudspeaker's echo is attenuated by more than 20 dB", () => {
  const { stream } = createStream();

  stream.playPacket(SPEECH_PACKET);

  expect(measureSentGain(stream, SPEAKER)).toBeLessThan(0.1);
});

test("the microphone recovers once the other side stops talking", () => {
  const { stream, output } = createStream();
  stream.playPacket(SPEECH_PACKET);
  measureSentGain(stream, SPEAKER);

  output.getCurrentTime.mockReturnValue(0.5);

  expect(measureSentGain(stream, SPEAKER)).toBeCloseTo(1, 1);
});

test("both sides can talk at once on the earpiece", () => {
  const { stream } = createStream();

  stream.playPacket(SPEECH_PACKET);

  expect(measureSentGain(stream, EARPIECE)).toBeCloseTo(1, 1);
});
