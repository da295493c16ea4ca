"""Decodes an upload and writes it again as AAC in M4A."""

import math
from array import array
from collections.abc import Iterator
from dataclasses import dataclass
from io import BytesIO
from itertools import pairwise

import av

from porchlight.voicemails.errors import (
    UnreadableAudioError,
    VoicemailTooLongError,
    VoicemailTooShortError,
)
from porchlight.voicemails.limits import MAX_DURATION_SECONDS, MIN_DURATION_SECONDS

SAMPLE_RATE = 24_000
BYTES_PER_SECOND = SAMPLE_RATE * 2
BIT_RATE = 48_000
WAVEFORM_LENGTH = 32
MAX_WAVEFORM_LEVEL = 100
# About -40 dBFS. Keeps a silent recording from being scaled up into a full waveform.
MIN_WAVEFORM_REFERENCE = 300
# A recorder stops slightly after its deadline. The excess is cut instead of refused.
DURATION_TOLERANCE_SECONDS = 1
# Excludes playlist formats, which make FFmpeg open the files and URLs that they name.
INPUT_OPTIONS = {"format_whitelist": "mov,matroska,ogg,wav"}


@dataclass(frozen=True)
class EncodedAudio:
    content: bytes
    duration_sec: int
    waveform: list[int]


def iterate_mono_frames(content: bytes) -> Iterator[av.AudioFrame]:
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    with av.open(BytesIO(content), "r", container_options=INPUT_OPTIONS) as container:
        if not container.streams.audio:
            raise UnreadableAudioError("upload has no audio stream")
        for frame in container.decode(audio=0):
            yield from resampler.resample(frame)
    yield from resampler.resample(None)


def decode_pcm(content: bytes) -> bytes:
    """Return 16-bit mono samples at SAMPLE_RATE. The duration in the file's header is ignored."""
    pcm = bytearray()
    try:
        for frame in iterate_mono_frames(content):
            # A plane is padded beyond its samples.
            pcm += bytes(frame.planes[0])[: frame.samples * frame.format.bytes]
            if len(pcm) > (MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS) * BYTES_PER_SECOND:
                raise VoicemailTooLongError(f"audio exceeds max_seconds={MAX_DURATION_SECONDS}")
    except (av.FFmpegError, ValueError) as error:
        raise UnreadableAudioError("upload is not decodable M4A, WebM, Ogg or WAV") from error
    if len(pcm) < MIN_DURATION_SECONDS * BYTES_PER_SECOND:
        raise VoicemailTooShortError(f"audio is below min_seconds={MIN_DURATION_SECONDS}")
    return bytes(pcm[: MAX_DURATION_SECONDS * BYTES_PER_SECOND])


def encode_m4a(pcm: bytes) -> bytes:
    frame = av.AudioFrame(format="s16", layout="mono", samples=len(pcm) // 2)
    frame.planes[0].update(pcm)
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    output = BytesIO()
    with av.open(output, "w", format="ipod") as container:
        stream = container.add_stream("aac", rate=SAMPLE_RATE, options={"aac_coder": "fast"})
        stream.cctx.layout = "mono"
        stream.cctx.bit_rate = BIT_RATE
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()


def compute_waveform(pcm: bytes) -> list[int]:
    """Return the RMS level of WAVEFORM_LENGTH equal windows, relative to the loudest."""
    samples = array("h", pcm)
    bounds = [len(samples) * index // WAVEFORM_LENGTH for index in range(WAVEFORM_LENGTH + 1)]
    levels = [
        math.hypot(*samples[start:end]) / math.sqrt(end - start) for start, end in pairwise(bounds)
    ]
    reference = max(*levels, MIN_WAVEFORM_REFERENCE)
    return [round(MAX_WAVEFORM_LEVEL * level / reference) for level in levels]


def encode_voicemail(pcm: bytes) -> EncodedAudio:
    return EncodedAudio(encode_m4a(pcm), round(len(pcm) / BYTES_PER_SECOND), compute_waveform(pcm))


def transcode_voicemail(content: bytes) -> EncodedAudio:
    return encode_voicemail(decode_pcm(content))
