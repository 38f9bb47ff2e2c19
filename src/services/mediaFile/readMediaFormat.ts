import type * as Mediabunny from 'mediabunny';
import { ServiceError } from '@/domain/failure';
import type { MediaFormat } from '@/domain/mediaFormat';
import type { RangeReader } from './openRangeReader';
import { isMp4File, readMp4Headers } from './readMp4Headers';

const CODEC_NAMES: Partial<Record<Mediabunny.MediaCodec, string>> = {
  av1: 'AV1',
  avc: 'H.264',
  hevc: 'HEVC',
  prores: 'ProRes',
  vp8: 'VP8',
  vp9: 'VP9',
  aac: 'AAC',
  ac3: 'AC-3',
  dts: 'DTS',
  eac3: 'E-AC-3',
  flac: 'FLAC',
  mp3: 'MP3',
  opus: 'Opus',
  truehd: 'TrueHD',
  vorbis: 'Vorbis',
};

/** Codecs of DVD and Blu-ray copies that mediabunny does not identify, by Matroska CodecID. */
const MATROSKA_CODEC_NAMES = new Map<unknown, string>([
  ['A_MPEG/L2', 'MP2'],
  ['V_MPEG2', 'MPEG-2'],
  ['V_MPEG4/ISO/ASP', 'MPEG-4'],
]);

export async function readMediaFormat(
  reader: RangeReader,
): Promise<MediaFormat> {
  const { BufferSource, CustomSource, Input, MATROSKA, MP4, QTFF, WEBM } =
    loadMediabunny();
  const source = (await isMp4File(reader))
    ? new BufferSource(await readMp4Headers(reader))
    : new CustomSource({
        getSize: () => reader.fileSizeBytes,
        read: reader.readBytes,
      });
  const input = new Input({ source, formats: [MP4, QTFF, MATROSKA, WEBM] });

  try {
    const [videoTrack] = await input.getVideoTracks();
    const [audioTrack] = await input.getAudioTracks();
    if (!videoTrack) throw new Error('The file has no video track');
    return {
      width: await videoTrack.getCodedWidth(),
      height: await videoTrack.getCodedHeight(),
      videoCodec: await getCodecName(videoTrack),
      audioCodec: audioTrack && (await getCodecName(audioTrack)),
    };
  } catch (error) {
    if (error instanceof ServiceError) throw error;
    throw new ServiceError(
      { kind: 'invalidResponse' },
      `The file is not valid MP4 or Matroska: cause=${error}`,
    );
  } finally {
    input.dispose();
  }
}

/** The library is over 1 MB of code. An inline require keeps Metro from evaluating it at launch. */
function loadMediabunny(): typeof Mediabunny {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('mediabunny');
}

async function getCodecName(
  track: Mediabunny.InputTrack,
): Promise<string | undefined> {
  const codec = await track.getCodec();
  if (!codec) return MATROSKA_CODEC_NAMES.get(await track.getInternalCodecId());
  return codec.startsWith('pcm-') ? 'PCM' : CODEC_NAMES[codec];
}
