import { listMp4Boxes, MP4_BOX_HEADER_BYTES, type Mp4Box } from '../mp4-boxes';
import { containsLocation } from './location-text';

/** The boxes that can contain tags, from the outermost to the innermost. */
const CONTAINER_TYPES = ['moov', 'trak', 'udta'];
/** Android and QuickTime write `©xyz`, and 3GPP recorders write `loci`. */
const LOCATION_TYPES = ['©xyz', 'loci'];
/** XMP packets and iTunes custom tags, which can hold anything. */
const FREEFORM_TYPES = ['XMP_', 'uuid', '----'];
/** Matches Apple's keys, such as `com.apple.quicktime.location.ISO6709`. */
const LOCATION_KEY_PATTERN = /location/i;

const VERSION_AND_FLAGS_BYTES = 4;
const KEY_COUNT_BYTES = 4;
const DATA_TYPE_AND_LOCALE_BYTES = 8;

function isLocationBox({ type, payload }: Mp4Box): boolean {
  return LOCATION_TYPES.includes(type) || (FREEFORM_TYPES.includes(type) && containsLocation(payload));
}

/** Zeroes the values of the location items in a `meta` box. Its item list may not contain a `free` box. */
function eraseLocationItems({ payload }: Mp4Box): void {
  // An ISO `meta` box starts with a version and flags. A QuickTime one starts with its `hdlr` child.
  const isQuickTime = payload.toString('latin1', 4, MP4_BOX_HEADER_BYTES) === 'hdlr';
  const children = listMp4Boxes(payload.subarray(isQuickTime ? 0 : VERSION_AND_FLAGS_BYTES));
  const listEntries = (type: string, offset: number) =>
    children.filter((box) => box.type === type).flatMap((box) => listMp4Boxes(box.payload.subarray(offset)));

  const keys = listEntries('keys', VERSION_AND_FLAGS_BYTES + KEY_COUNT_BYTES);
  for (const item of listEntries('ilst', 0)) {
    // If there is a `keys` box, an item's type is the 1-based index of its key.
    const key = keys[item.header.readUInt32BE(4) - 1]?.payload.toString() ?? '';
    if (!isLocationBox(item) && !LOCATION_KEY_PATTERN.test(key)) continue;
    for (const child of listMp4Boxes(item.payload)) {
      if (child.type === 'data') child.payload.subarray(DATA_TYPE_AND_LOCALE_BYTES).fill(0);
    }
  }
}

function eraseLocationBoxes(bytes: Buffer, containerTypes: string[]): void {
  for (const box of listMp4Boxes(bytes)) {
    const containerIndex = containerTypes.indexOf(box.type);
    if (containerIndex >= 0) {
      eraseLocationBoxes(box.payload, containerTypes.slice(containerIndex + 1));
    } else if (box.type === 'meta') {
      eraseLocationItems(box);
    } else if (isLocationBox(box)) {
      box.header.write('free', 4);
      box.payload.fill(0);
    }
  }
}

/** Overwrites the location tags of an MP4 file in place. No box changes size, so sample offsets stay valid. */
export function eraseMp4Location(bytes: Buffer): void {
  eraseLocationBoxes(bytes, CONTAINER_TYPES);
}
