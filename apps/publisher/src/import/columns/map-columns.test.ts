import { expect, test } from 'vitest';
import { HEADING_NAMES } from './heading-names';
import { mapColumns } from './map-columns';
import { parseHeading } from './parse-heading';

test.each([
  ['Name', 'title.en'],
  ['ENW', 'title.cy'],
  ['name_cy', 'title.cy'],
  ['titleCy', 'title.cy'],
  ['Title (Welsh)', 'title.cy'],
  ['Enw yn Saesneg', 'title.en'],
  ['Enw’r lle', 'title.cy'],
  ['Enw (Cymraeg) / Name (Welsh)', 'title.cy'],
  ['Cymraeg', 'title.cy'],
  ['Disgrifiad', 'text.cy'],
  ['Welsh audio file', 'audio.cy'],
  ['Photo 2', 'photo'],
  ['Photo(s)', 'photo'],
  ['Recordiad(au) Saesneg', 'audio.en'],
  ['Lledred / Latitude', 'latitude'],
  ['Longitude (WGS84)', 'longitude'],
  ['Lat/Long', 'coordinates'],
  ['OS Grid Ref.', 'gridReference'],
  ['Cyfeirnod grid', 'gridReference'],
  ['Radius (m)', 'radius'],
  ['Y', 'y'],
])('maps the heading %s to %s', (heading, expectedKey) => {
  expect([...mapColumns([heading]).keys()]).toEqual([expectedKey]);
});

test('recognises every listed heading', () => {
  for (const [type, { cy, en }] of Object.entries(HEADING_NAMES)) {
    for (const name of [...cy, ...en]) expect(parseHeading(name)?.type, name).toBe(type);
  }
});

test('ignores other headings', () => {
  expect(mapColumns(['kind_en', 'Artist name', 'Year', '', 'constructor']).size).toBe(0);
});

test('applies the default language to a heading that names none', () => {
  expect([...mapColumns(['Name', 'English name'], 'cy').keys()]).toEqual(['title.cy', 'title.en']);
});

test('prefers a transcript to a description', () => {
  expect(mapColumns(['Description', 'Transcript']).get('text.en')).toEqual([1]);
});

test('refuses a repeated heading', () => {
  expect(() => mapColumns(['Name', 'Name'])).toThrow('two columns have the heading "Name"');
});
