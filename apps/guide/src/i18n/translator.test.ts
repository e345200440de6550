import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { cy } from './cy';
import { en } from './en';
import { formatDate } from './format-date';
import { getTranslator } from './translator';

const welsh = getTranslator('cy');
const english = getTranslator('en');

test('both catalogues have the same keys and placeholders', () => {
  const listPlaceholders = (message) => [...new Set(JSON.stringify(message).match(/\{\w+\}/g))].sort();
  const describeCatalogue = (catalogue) =>
    Object.fromEntries(Object.entries(catalogue).map(([key, message]) => [key, listPlaceholders(message)]));
  expect(describeCatalogue(cy)).toEqual(describeCatalogue(en));
});

test('every message is used', () => {
  const sourceDirectory = path.join(import.meta.dirname, '..');
  const source = readdirSync(sourceDirectory, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && !/^i18n.(cy|en)\b/.test(file))
    .map((file) => readFileSync(path.join(sourceDirectory, file), 'utf8'))
    .join('\n');
  expect(
    Object.keys(en).filter((key) => !source.includes(`'${key}'`) && !source.includes(`"${key}"`)),
  ).toEqual([]);
});

test.each([
  [1, '1 lle', '1 place'],
  [2, '2 le', '2 places'],
  [47, '47 lle', '47 places'],
])('selects the plural form for %i', (count, expectedWelsh, expectedEnglish) => {
  expect(welsh.formatMessage('trails.pointCount', { count })).toBe(expectedWelsh);
  expect(english.formatMessage('trails.pointCount', { count })).toBe(expectedEnglish);
});

test('inserts a value literally', () => {
  expect(english.formatMessage('narration.queuedToast', { title: '$& {title}' })).toBe('Queued: $& {title}');
});

test('formats a date with the Welsh month name', () => {
  expect(formatDate('2027-07-14T12:00:00', 'cy')).toBe('14 Gorffennaf 2027');
});

test.each([
  [12, '10 m'],
  [998, '1.0 km'],
  [2440, '2.4 km'],
])('formats %i m as %s', (distanceM, expected) => {
  expect(english.formatDistance(distanceM).replace('\u00A0', ' ')).toBe(expected);
});

test.each([
  [0, '0 munud'],
  [59.7, '1 awr'],
  [85, '1 awr 25 munud'],
])('formats %f minutes as %s', (minuteCount, expected) => {
  expect(welsh.formatMinutes(minuteCount)).toBe(expected);
});

test.each([
  [0, '0 KB'],
  [999_500, '1.0 MB'],
  [2_500_000_000, '2.5 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(english.formatBytes(byteCount).replace('\u00A0', ' ')).toBe(expected);
});
