from io import BytesIO

import av
import pytest

from porchlight.voicemails.audio import BYTES_PER_SECOND, decode_pcm, transcode_voicemail
from porchlight.voicemails.errors import UnreadableAudioError
from tests.support.voicemails import create_wav


def convert_wav(content, container_format, codec, rate):
    output = BytesIO()
    with av.open(BytesIO(content)) as source, av.open(output, "w", container_format) as target:
        target.metadata["title"] = "recorded at home"
        stream = target.add_stream(codec, rate=rate)
        for frame in [*source.decode(audio=0), None]:
            target.mux(stream.encode(frame))
    return output.getvalue()


def test_output_is_mono_aac():
    with av.open(BytesIO(transcode_voicemail(create_wav()).content)) as container:
        [stream] = container.streams
        assert (stream.cctx.name, stream.cctx.channels) == ("aac", 1)


@pytest.mark.parametrize(
    ("container_format", "codec", "rate"), [("mp4", "aac", 44100), ("webm", "libopus", 48000)]
)
def test_duration_is_measured_from_the_decoded_audio(container_format, codec, rate):
    content = convert_wav(create_wav(3), container_format, codec, rate)

    assert transcode_voicemail(content).duration_sec == 3


def test_output_is_as_long_as_the_input():
    pcm = decode_pcm(transcode_voicemail(create_wav(3)).content)

    assert len(pcm) / BYTES_PER_SECOND == pytest.approx(3, abs=0.1)


def test_metadata_is_dropped():
    content = convert_wav(create_wav(), "mp4", "aac", 44100)

    assert b"recorded at home" not in transcode_voicemail(content).content


def test_waveform_follows_the_audio():
    waveform = transcode_voicemail(create_wav(tone_seconds=2, silence_seconds=2)).waveform

    assert min(waveform[:16]) > 90
    assert max(waveform[17:]) == 0


def test_silence_has_a_flat_waveform():
    assert set(transcode_voicemail(create_wav(tone_seconds=0, silence_seconds=2)).waveform) == {0}


def test_slight_overrun_is_cut_to_the_limit():
    assert len(decode_pcm(create_wav(60.8))) == 60 * BYTES_PER_SECOND


def test_unlisted_container_format_is_refused():
    with pytest.raises(UnreadableAudioError):
        transcode_voicemail(convert_wav(create_wav(), "flac", "flac", 44100))


def test_truncated_m4a_is_refused():
    content = convert_wav(create_wav(), "mp4", "aac", 44100)

    with pytest.raises(UnreadableAudioError):
        transcode_voicemail(content[: len(content) // 2])
