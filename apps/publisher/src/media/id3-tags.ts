const HEADER_BYTES = 10;
const FOOTER_FLAG = 0x10;

export interface Id3Tag {
  /** 2, 3 or 4, for ID3v2.2 to ID3v2.4. */
  version: number;
  flags: number;
  /** A view of the frames and their padding. */
  body: Buffer;
  endOffset: number;
}

/** Reads a 28-bit integer that is stored as seven bits per byte. */
export function readSyncsafeInteger(bytes: Buffer, offset: number): number {
  return bytes.subarray(offset, offset + 4).reduce((value, byte) => (value << 7) | (byte & 0x7f), 0);
}

/** Lists the ID3v2 tags at the start of an MP3 or ADTS file. */
export function listId3Tags(bytes: Buffer): Id3Tag[] {
  const tags: Id3Tag[] = [];
  let offset = 0;
  while (offset + HEADER_BYTES <= bytes.length && bytes.toString('latin1', offset, offset + 3) === 'ID3') {
    const flags = bytes.readUInt8(offset + 5);
    const bodyOffset = offset + HEADER_BYTES;
    const body = bytes.subarray(bodyOffset, bodyOffset + readSyncsafeInteger(bytes, offset + 6));
    const endOffset = bodyOffset + body.length + (flags & FOOTER_FLAG ? HEADER_BYTES : 0);
    tags.push({ version: bytes.readUInt8(offset + 3), flags, body, endOffset });
    offset = endOffset;
  }
  return tags;
}
