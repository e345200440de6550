import { expect, test } from 'vitest';
import { convertMarkdownToText, parseMarkdown } from './markdown';

test('parses emphasis into styled spans', () => {
  expect(parseMarkdown('A **bold** *barque*')[0].spans).toEqual([
    { text: 'A ' },
    { text: 'bold', isBold: true },
    { text: ' ' },
    { text: 'barque', isItalic: true },
  ]);
});

test.each(['<script>alert(1)</script>', 'a <img src=x onerror=alert(1)> b', `Vivian & Sons' "works" < 5`])(
  'keeps %s as literal text',
  (source) => expect(convertMarkdownToText(source)).toBe(source),
);

test('keeps the URL of an https link', () => {
  expect(parseMarkdown('[Cadw](https://cadw.gov.wales)')[0].spans).toEqual([
    { text: 'Cadw', url: 'https://cadw.gov.wales' },
  ]);
});

test.each(['javascript:alert(1)', 'tel:999', 'file:///etc/hosts', '//example.org', 'data:text/html,x'])(
  'drops the URL of a link to %s',
  (url) => expect(parseMarkdown(`[link](${url})`)[0].spans).toEqual([{ text: 'link' }]),
);

test('joins soft line breaks and keeps paragraphs', () => {
  expect(convertMarkdownToText('one\r\ntwo\r\n\r\nthree')).toBe('one two\n\nthree');
});

test('keeps the first number of an ordered list', () => {
  expect(parseMarkdown('1810. The works opened')).toEqual([
    { type: 'list', firstNumber: 1810, items: [[{ text: 'The works opened' }]] },
  ]);
});
