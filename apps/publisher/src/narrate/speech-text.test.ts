import { expect, test } from 'vitest';
import { createSpeechText } from './speech-text';

test.each([
  ['Built in 1828.', 'Built in 18 28.'],
  ['In 1909, and the 1860s', 'In 19 oh 9, and the 18 60s'],
  ['the 1800s', 'the 18 hundreds'],
])('the year in "%s" is split into pairs in English', (transcript, expected) => {
  expect(createSpeechText(transcript, 'en')).toBe(expected);
});

test.each(['£1500', '1500 tons', '11828', '3.1416', '1,828', 'A1234'])(
  'the number in "%s" is not a year',
  (transcript) => {
    expect(createSpeechText(transcript, 'en')).toBe(transcript);
  },
);

test('a year is unchanged in Welsh', () => {
  expect(createSpeechText('Yn 1828', 'cy')).toBe('Yn 1828');
});

test('ŵ and ŷ are respelled for the English voice', () => {
  expect(createSpeechText('Tŷ Glyndŵr', 'en')).toBe('Tee Glyndoor');
});
