import { expect, test } from 'vitest';
import { indexPlace, searchPlaces } from './search';
import { parseQuery } from './search-terms';
import { findSnippet } from './snippet';

const points = [
  {
    id: 'wheel',
    title: { cy: 'Yr Olwyn', en: 'The Wheel' },
    transcript: {
      cy: 'Roedd **dŵr** y gamlas yn troi’r olwyn.',
      en: 'For a hundred years the [old](https://example.org/pump) **bridge** carried copper from the works to the ships in the dock.',
    },
  },
  { id: 'bridge', title: { cy: 'Y Bont', en: 'The Bridge' }, transcript: { en: 'Built of copper slag.' } },
  { id: 'church', title: { en: 'St Mary’s Church' }, transcript: { cy: 'Bedd yr awdwr.' } },
];
const index = points.map((point) => indexPlace({ point }));
const findIds = (query) => searchPlaces(index, parseQuery(query), 'en').map(({ point }) => point.id);

test.each(['dwr', 'dŵr', 'DŴR', 'dw\u0302r'])('"%s" finds "dŵr" and not "awdwr"', (query) => {
  expect(findIds(query)).toEqual(['wheel']);
});

test.each([
  ['pont', 'bridge'],
  ['camlas', 'wheel'],
])('"%s" finds its mutated form in Welsh text', (query, expectedId) => {
  expect(findIds(query)).toEqual([expectedId]);
});

test('mutations do not apply to English text', () => {
  expect(findIds('pridge')).toEqual([]);
});

test('a match in a title ranks above a match in a transcript', () => {
  expect(findIds('bridge')).toEqual(['bridge', 'wheel']);
});

test('every word of the query must match, in any order', () => {
  expect(findIds('slag copp')).toEqual(['bridge']);
});

test.each(["mary's", 'marys', 'st. mary', '(mary*'])('punctuation in "%s" is ignored', (query) => {
  expect(findIds(query)).toEqual(['church']);
});

test('the URL of a link is not searched', () => {
  expect(findIds('pump')).toEqual([]);
});

test('a query with no words finds nothing', () => {
  expect(findIds('.*')).toEqual([]);
});

test('a snippet is the plain text around the match', () => {
  expect(findSnippet(points[0], parseQuery('bridge'), 'en').value).toBe(
    '…years the old bridge carried copper from the works to…',
  );
});

test('a snippet from the other language carries that language', () => {
  expect(findSnippet(points[0], parseQuery('dwr'), 'en')).toEqual({
    value: 'Roedd dŵr y gamlas yn troi’r olwyn.',
    language: 'cy',
  });
});

test('a place that matches by its title has no snippet', () => {
  expect(findSnippet(points[0], parseQuery('olwyn'), 'cy')).toBeNull();
});
