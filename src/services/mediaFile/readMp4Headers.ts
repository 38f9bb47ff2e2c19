import type { RangeReader } from './openRangeReader';

const BOX_TYPE_OFFSET = 4;
const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;

// Special values of a box's size field (ISO/IEC 14496-12, section 4.2).
const SIZE_TO_END = 0;
const SIZE_IN_64_BITS = 1;

/** The boxes that describe the tracks, by the type of their parent. */
const HEADER_BOX_TYPES = new Map([
  ['moov', ['mvhd', 'trak']],
  ['trak', ['tkhd', 'mdia']],
  ['mdia', ['mdhd', 'hdlr', 'minf']],
  ['minf', ['stbl']],
  ['stbl', ['stsd']],
]);

interface Box {
  type: string;
  contentStart: number;
  end: number;
}

export async function isMp4File(reader: RangeReader): Promise<boolean> {
  const firstBox = await readBox(reader, 0, reader.fileSizeBytes);
  return firstBox?.type === 'ftyp';
}

/**
 * Returns an MP4 file that holds only the track descriptions. Given the original,
 * mediabunny would load the whole moov box, which is megabytes of sample tables
 * in a feature film, and decode its tags, which can be UTF-16 that Hermes rejects.
 */
export async function readMp4Headers(reader: RangeReader): Promise<Uint8Array> {
  const file = { type: '', contentStart: 0, end: reader.fileSizeBytes };
  return Uint8Array.from(await copyChildren(reader, file, ['ftyp', 'moov']));
}

async function copyChildren(
  reader: RangeReader,
  parent: Box,
  childTypes: string[],
): Promise<number[]> {
  const remainingTypes = new Set(childTypes);
  const copies: number[][] = [];
  let offset = parent.contentStart;
  while (remainingTypes.size > 0) {
    const box = await readBox(reader, offset, parent.end);
    if (!box) break;
    if (remainingTypes.has(box.type)) copies.push(await copyBox(reader, box));
    // Only trak occurs more than once in its parent.
    if (box.type !== 'trak') remainingTypes.delete(box.type);
    offset = box.end;
  }
  return copies.flat();
}

async function copyBox(reader: RangeReader, box: Box): Promise<number[]> {
  const childTypes = HEADER_BOX_TYPES.get(box.type);
  const content = childTypes
    ? await copyChildren(reader, box, childTypes)
    : await reader.readBytes(box.contentStart, box.end);
  const header = new Uint8Array(HEADER_BYTES);
  new DataView(header.buffer).setUint32(0, HEADER_BYTES + content.length);
  header.set(new TextEncoder().encode(box.type), BOX_TYPE_OFFSET);
  return [...header, ...content];
}

/** Returns undefined unless a complete box lies between `start` and `parentEnd`. */
async function readBox(
  reader: RangeReader,
  start: number,
  parentEnd: number,
): Promise<Box | undefined> {
  if (start + LARGE_HEADER_BYTES > parentEnd) return undefined;
  const header = await reader.readBytes(start, start + LARGE_HEADER_BYTES);
  const view = new DataView(header.buffer, header.byteOffset);
  const type = String.fromCharCode(
    ...header.subarray(BOX_TYPE_OFFSET, HEADER_BYTES),
  );

  let sizeBytes = view.getUint32(0);
  let contentStart = start + HEADER_BYTES;
  if (sizeBytes === SIZE_TO_END) {
    sizeBytes = parentEnd - start;
  } else if (sizeBytes === SIZE_IN_64_BITS) {
    sizeBytes = Number(view.getBigUint64(HEADER_BYTES));
    contentStart = start + LARGE_HEADER_BYTES;
  }
  const end = start + sizeBytes;
  const isComplete = contentStart <= end && end <= parentEnd;
  return isComplete ? { type, contentStart, end } : undefined;
}
