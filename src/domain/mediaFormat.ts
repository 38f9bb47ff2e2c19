import { joinCaptionParts } from './formatting';

/** The first video track and the first audio track of a file. */
export interface MediaFormat {
  width?: number;
  height?: number;
  /** A display name, such as "H.264" or "HEVC". */
  videoCodec?: string;
  /** A display name, such as "AAC", "AC-3", "DTS" or "TrueHD". */
  audioCodec?: string;
}

// Films are cropped to their aspect ratio, so either dimension can show the class.
const RESOLUTION_CLASSES = [
  { label: '4K', minWidth: 3200, minHeight: 2000 },
  { label: '1080p', minWidth: 1800, minHeight: 1000 },
  { label: '720p', minWidth: 1200, minHeight: 700 },
];

/** Formats as "1080p · H.264 · AAC". */
export function describeMediaFormat(format: MediaFormat): string {
  const { width = 0, height = 0, videoCodec, audioCodec } = format;
  const resolutionClass = RESOLUTION_CLASSES.find(
    ({ minWidth, minHeight }) => width >= minWidth || height >= minHeight,
  );
  const lineCount = height > 0 ? `${height}p` : undefined;
  return joinCaptionParts([
    resolutionClass?.label ?? lineCount,
    videoCodec,
    audioCodec,
  ]);
}

/** Most receivers play a DTS or TrueHD track as silence and report no error. */
export function mayCastWithoutSound({ audioCodec }: MediaFormat): boolean {
  return audioCodec === 'DTS' || audioCodec === 'TrueHD';
}
