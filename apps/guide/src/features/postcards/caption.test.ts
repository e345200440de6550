import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CAPTION_AREA } from '../../ports/postcard-images';
import { layOutText, limitCaption } from './caption';

const fonts = { title: 'Serif', bold: 'Sans' };

test.each(['a', 'ŵ', '🙂', '👨‍👩‍👧', '🏴󠁧󠁢󠁷󠁬󠁳󠁿'])('keeps 60 of 70 times %s', (grapheme) => {
  expect(limitCaption(grapheme.repeat(70))).toBe(grapheme.repeat(60));
});

test('composes a letter and a combining circumflex', () => {
  expect(limitCaption('ty\u0302')).toBe('t\u0177');
});

test('breaks a long caption at the space nearest its middle', () => {
  const lines = layOutText('A wonderful afternoon beside the old canal', '', fonts);
  expect(lines.map(({ text }) => text)).toEqual(['A wonderful afternoon', 'beside the old canal']);
});

test('an empty caption and no trail give no lines', () => {
  expect(layOutText(' ', '', fonts)).toEqual([]);
});

test('every caption keeps its characters and stays inside the caption area', () => {
  const captions = fc
    .oneof(fc.lorem({ maxCount: 15 }), fc.string({ unit: 'grapheme', size: 'medium' }))
    .map(limitCaption);
  fc.assert(
    fc.property(captions, (caption) => {
      const lines = layOutText(caption, 'Riverside', fonts);
      expect(
        lines
          .map(({ text }) => text)
          .join('')
          .replace(/\s/g, ''),
      ).toBe(`${caption}Riverside`.replace(/\s/g, ''));
      for (const { centerY, fontSize } of lines) {
        expect(centerY - fontSize / 2).toBeGreaterThanOrEqual(CAPTION_AREA.top);
        expect(centerY + fontSize / 2).toBeLessThanOrEqual(CAPTION_AREA.top + CAPTION_AREA.height);
      }
    }),
    { seed: 60 },
  );
});
