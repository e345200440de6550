import { listId3Tags, readSyncsafeInteger, type Id3Tag } from '../id3-tags';
import { containsLocation } from './location-text';

/** ID3 defines no location frame, so a recorder uses one of these. ID3v2.2 has three-letter ids. */
const FREEFORM_FRAME_IDS = ['TXXX', 'COMM', 'PRIV', 'GEOB', 'TXX', 'COM', 'GEO'];
const UNSYNCHRONIZATION_FLAG = 0x80;
const EXTENDED_HEADER_FLAG = 0x40;

function getFirstFrameOffset({ version, flags, body }: Id3Tag): number {
  if (!(flags & EXTENDED_HEADER_FLAG) || body.length < 4) return 0;
  return version === 4 ? readSyncsafeInteger(body, 0) : 4 + body.readUInt32BE(0);
}

/** Returns the id and bytes of the frame at the start of `bytes`, or undefined at the tag's padding. */
function readFrame(bytes: Buffer, version: number): { id: string; frameBytes: Buffer } | undefined {
  const fieldSize = version === 2 ? 3 : 4;
  const headerSize = version === 2 ? 6 : 10;
  if (bytes.length < headerSize || bytes[0] === 0) return undefined;
  const size = version === 4 ? readSyncsafeInteger(bytes, fieldSize) : bytes.readUIntBE(fieldSize, fieldSize);
  return { id: bytes.toString('latin1', 0, fieldSize), frameBytes: bytes.subarray(0, headerSize + size) };
}

function eraseLocationFrames(tag: Id3Tag): void {
  let remaining = tag.body.subarray(getFirstFrameOffset(tag));
  // Before ID3v2.4, frame sizes exclude the bytes that unsynchronization inserts, so all frames are erased.
  if (tag.version < 4 && tag.flags & UNSYNCHRONIZATION_FLAG && containsLocation(remaining)) remaining.fill(0);

  for (let frame = readFrame(remaining, tag.version); frame; frame = readFrame(remaining, tag.version)) {
    const frameSize = frame.frameBytes.length;
    if (FREEFORM_FRAME_IDS.includes(frame.id) && containsLocation(frame.frameBytes)) {
      remaining.copyWithin(0, frameSize).fill(0, remaining.length - frameSize);
    } else {
      remaining = remaining.subarray(frameSize);
    }
  }
}

/** Replaces the ID3v2 frames that hold a location with padding at the end of their tag, in place. */
export function eraseId3Location(bytes: Buffer): void {
  listId3Tags(bytes).forEach(eraseLocationFrames);
}
