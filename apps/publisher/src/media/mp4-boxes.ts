/** A 32-bit size, then a four-character type. */
export const MP4_BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;

/** `header` and `payload` are views of the file's bytes, not copies. */
export interface Mp4Box {
  type: string;
  header: Buffer;
  payload: Buffer;
}

/** Splits `bytes` into consecutive ISO base media file format boxes. */
export function listMp4Boxes(bytes: Buffer): Mp4Box[] {
  const boxes: Mp4Box[] = [];
  let remaining = bytes;
  while (remaining.length >= MP4_BOX_HEADER_BYTES) {
    // A size of 1 means that a 64-bit size follows the type, and 0 that the box extends to the end.
    const shortSize = remaining.readUInt32BE(0);
    const isLarge = shortSize === 1 && remaining.length >= LARGE_BOX_HEADER_BYTES;
    const headerSize = isLarge ? LARGE_BOX_HEADER_BYTES : MP4_BOX_HEADER_BYTES;
    const size = isLarge
      ? Number(remaining.readBigUInt64BE(MP4_BOX_HEADER_BYTES))
      : shortSize || remaining.length;
    if (size < headerSize) break;
    boxes.push({
      type: remaining.toString('latin1', 4, MP4_BOX_HEADER_BYTES),
      header: remaining.subarray(0, headerSize),
      payload: remaining.subarray(headerSize, size),
    });
    remaining = remaining.subarray(size);
  }
  return boxes;
}
