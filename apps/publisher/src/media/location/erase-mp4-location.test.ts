import { expect, test } from 'vitest';
import { eraseMp4Location } from './erase-mp4-location';

const LOCATION = '+51.6789-003.9123/';
const ERASED_LOCATION = '\0'.repeat(LOCATION.length);
const VERSION_AND_FLAGS = '\0\0\0\0';

function createBox(type, ...parts) {
  const box = Buffer.concat(['size', type, ...parts].map((part) => Buffer.from(part, 'latin1')));
  box.writeUInt32BE(box.length);
  return box;
}
const createData = (value) => createBox('data', '\0\0\0\x01\0\0\0\0', value);
const createUserData = (...boxes) => createBox('moov', createBox('udta', ...boxes));
const createItemList = (...items) =>
  createUserData(createBox('meta', VERSION_AND_FLAGS, createBox('ilst', ...items)));

function createKeyedMetadata(location) {
  const keys = ['title', 'location.ISO6709'].map((name) => createBox('mdta', `com.apple.quicktime.${name}`));
  const items = [createBox('\0\0\0\x01', createData('Quay')), createBox('\0\0\0\x02', createData(location))];
  return createBox(
    'moov',
    createBox(
      'meta',
      createBox('hdlr'),
      createBox('keys', VERSION_AND_FLAGS, '\0\0\0\x02', ...keys),
      createBox('ilst', ...items),
    ),
  );
}

function copyWithoutLocation(bytes) {
  const copy = Buffer.from(bytes);
  eraseMp4Location(copy);
  return copy;
}

test.each([
  ['©xyz', LOCATION],
  ['loci', '\xff\xfc\x16\x74\x00\x33\xad\xcc'],
  ['XMP_', '<exif:GPSLatitude>51,40.734N</exif:GPSLatitude>'],
])('replaces a %s location with a free box of the same size', (type, payload) => {
  const title = createBox('©nam', 'Quay');
  expect(copyWithoutLocation(createUserData(createBox(type, payload), title))).toEqual(
    createUserData(createBox('free', '\0'.repeat(payload.length)), title),
  );
});

test("erases a track's location", () => {
  const file = createBox('moov', createBox('trak', createBox('udta', createBox('©xyz', LOCATION))));
  expect(copyWithoutLocation(file).includes(LOCATION)).toBe(false);
});

test.each([
  ['keyed Apple item', createKeyedMetadata],
  ['iTunes item', (value) => createItemList(createBox('©xyz', createData(value)))],
  [
    'custom item',
    (value) =>
      createItemList(createBox('----', createBox('name', VERSION_AND_FLAGS, 'GPS'), createData(value))),
  ],
])('zeroes only the value of the %s', (_description, createFile) => {
  expect(copyWithoutLocation(createFile(LOCATION))).toEqual(createFile(ERASED_LOCATION));
});

test('does not change samples that resemble a location box', () => {
  const file = createBox('mdat', createBox('©xyz', LOCATION));
  expect(copyWithoutLocation(file)).toEqual(file);
});
