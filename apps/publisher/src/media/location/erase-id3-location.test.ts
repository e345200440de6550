import { expect, test } from 'vitest';
import { eraseId3Location } from './erase-id3-location';

const LOCATION_TEXT = '\0location\0+51.6789-003.9123/';

// Every size is below 128, where plain and syncsafe integers are the same.
const formatSize = (text, byteCount) => String.fromCharCode(text.length).padStart(byteCount, '\0');
const createFrame = (id, text) => id + formatSize(text, id.length) + (id.length === 4 ? '\0\0' : '') + text;

function createFile(version, body, flags = 0) {
  return Buffer.from(
    `ID3${String.fromCharCode(version, 0, flags)}${formatSize(body, 4)}${body}samples`,
    'latin1',
  );
}

function copyWithoutLocation(bytes) {
  const copy = Buffer.from(bytes);
  eraseId3Location(copy);
  return copy;
}

test.each([
  [2, 'TXX', 'TT2', LOCATION_TEXT],
  [3, 'TXXX', 'TIT2', `\x01${Buffer.from('\uFEFFLatitude\0\uFEFF51.6789', 'utf16le').toString('latin1')}`],
  [3, 'PRIV', 'TIT2', 'XMP\0<rdf:Description exif:GPSLatitude="51,40.734N"/>'],
  [4, 'TXXX', 'TIT2', LOCATION_TEXT],
])('replaces the location in an ID3v2.%i %s frame with padding', (version, id, titleId, text) => {
  const [location, title] = [createFrame(id, text), createFrame(titleId, '\0Quay')];
  expect(copyWithoutLocation(createFile(version, location + title))).toEqual(
    createFile(version, title + '\0'.repeat(location.length)),
  );
});

test.each([
  ['two locations', 0, createFrame('TXXX', LOCATION_TEXT)],
  ['an extended header', 0x40, '\0\0\0\x06\0\0\0\0\0\0'],
  ['unsynchronization', 0x80, `${createFrame('TIT2', '\xff')}\0`],
])('leaves no location in a tag with %s', (_description, flags, prefix) => {
  const file = createFile(3, prefix + createFrame('TXXX', LOCATION_TEXT), flags);
  expect(copyWithoutLocation(file).includes('51.6789')).toBe(false);
});

test('does not change a comment that holds no coordinate', () => {
  const file = createFile(3, createFrame('COMM', '\0eng\0Recorded on location in 2026'));
  expect(copyWithoutLocation(file)).toEqual(file);
});
