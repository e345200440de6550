import { existsSync, renameSync, symlinkSync, truncateSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createContentFixture,
  createTemporaryDirectory,
  TRAIL_FILE,
} from '../../../../test/support/content-fixture';
import { checkGuide } from '../check/check-guide';
import { MAX_FILE_BYTES } from './limits';
import { trailFileSchema } from './schema';
import { validateFields } from './validate-fields';

async function checkGuideFile(text) {
  const fixture = await createContentFixture();
  fixture.writeFile('guide.yaml', text);
  return checkGuide(fixture);
}

test('a directory with no guide.yaml is refused', async () => {
  await expect(checkGuide({ contentDirectory: createTemporaryDirectory() })).rejects.toThrow(
    'has no guide.yaml',
  );
});

describe('YAML', () => {
  test('a syntax error gives one problem, with its line', async () => {
    const { problems } = await checkGuideFile('name:\n  cy: Llwybrau\n  en: Trails: Swansea\n');
    expect(problems).toMatchObject([{ code: 'invalid-yaml', file: 'guide.yaml', line: 3 }]);
  });

  test('a repeated key is an error', async () => {
    const { problems } = await checkGuideFile('name:\n  cy: A\n  cy: B\n');
    expect(problems).toMatchObject([{ code: 'invalid-yaml', line: 3 }]);
  });

  test('a misspelt key is an error', async () => {
    const { problems } = await checkGuideFile('name: { cy: A, en: B }\ntaglin: { cy: A, en: B }\n');
    expect(problems).toMatchObject([{ code: 'unknown-field', line: 2 }]);
  });

  test('an unquoted comma inside braces is an error, not truncated text', async () => {
    const { problems } = await checkGuideFile('name: { cy: A, en: Coal, copper and tin }');
    expect(problems).toMatchObject([{ severity: 'error', fix: expect.stringContaining('quotation marks') }]);
  });

  test('text that looks like a number or a boolean is kept as written', async () => {
    expect((await checkGuideFile('name: { cy: 007, en: true }')).guide.name).toEqual({
      cy: '007',
      en: 'true',
    });
  });

  test('exponential aliases are refused', async () => {
    const levels = Array.from(
      { length: 9 },
      (_value, index) => `a${index + 1}: &a${index + 1} [${`*a${index},`.repeat(9)}]`,
    );
    const { problems } = await checkGuideFile(['a0: &a0 [x]', ...levels].join('\n'));
    expect(problems).toMatchObject([{ code: 'invalid-yaml' }]);
  });

  test('any value in any field is either accepted or reported', () => {
    const pointKey = fc.constantFrom(
      'id',
      'title',
      'lat',
      'radiusM',
      'images',
      'audio',
      'other',
      '__proto__',
    );
    const points = fc.array(fc.oneof(fc.dictionary(pointKey, fc.jsonValue()), fc.jsonValue()));
    const trail = fc.record({ cover: fc.jsonValue(), map: fc.jsonValue(), points }, { requiredKeys: [] });
    fc.assert(
      fc.property(trail, (input) => {
        const problems = [];
        const isValid = trailFileSchema.safeParse(input).success;
        const result = validateFields(structuredClone(input), trailFileSchema, {
          file: TRAIL_FILE,
          problems,
        });
        expect(result).not.toBeNull();
        expect(problems.length === 0).toBe(isValid);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('a transcript', () => {
  async function checkTranscript(bytes) {
    const fixture = await createContentFixture();
    fixture.writeFile('trails/river/text/bridge.cy.md', bytes);
    return checkGuide(fixture);
  }

  test('with a BOM, CRLF and decomposed accents reads like a clean one', async () => {
    const { guide } = await checkTranscript('\uFEFFDw\u0302r\r\n\r\nTy\u0302\r\n');
    expect(guide.trails[0].points[0].transcript.cy).toBe('Dŵr\n\nTŷ');
  });

  test('that is not UTF-8 is refused instead of garbled', async () => {
    const { problems } = await checkTranscript(Buffer.from('Y môr', 'latin1'));
    expect(problems).toMatchObject([{ code: 'unreadable-file', fix: expect.stringContaining('UTF-8') }]);
  });
});

describe('the content directory boundary', () => {
  test.each([
    ['a relative path', () => '../../../outside.jpg'],
    ['a path with backslashes', () => '..\\..\\..\\outside.jpg'],
    ['an absolute path', (fixture) => fixture.getPath('../outside.jpg')],
  ])('refuses %s that leaves it', async (_description, getFileName) => {
    const fixture = await createContentFixture();
    fixture.writeFile('../outside.jpg', fixture.readFile('trails/river/images/bridge.jpg'));
    fixture.editTrail((trail) => (trail.points[0].images[0].file = getFileName(fixture)));
    expect((await checkGuide(fixture)).problems).toMatchObject([{ code: 'path-outside-content' }]);
  });

  test.each([
    'guide.yaml',
    'trails/river',
    'trails/river/images',
    'trails/river/images/bridge.jpg',
    'trails/river/text/bridge.en.md',
    'trails/river/route.gpx',
  ])('refuses %s as a symbolic link that leaves it', async (file) => {
    const fixture = await createContentFixture();
    const outsidePath = path.join(fixture.rootDirectory, path.basename(file));
    renameSync(fixture.getPath(file), outsidePath);
    symlinkSync(outsidePath, fixture.getPath(file));
    expect((await checkGuide(fixture)).problems).toMatchObject([{ code: 'path-outside-content' }]);
  });

  test('writes nothing through a dangling symbolic link', async () => {
    const fixture = await createContentFixture();
    symlinkSync(fixture.getPath('../outside.json'), fixture.getPath('trails/river/recordings.json'));
    await checkGuide(fixture);
    expect(existsSync(fixture.getPath('../outside.json'))).toBe(false);
  });

  test('accepts a symbolic link that stays inside it', async () => {
    const fixture = await createContentFixture();
    renameSync(fixture.getPath('trails/river/images'), fixture.getPath('pictures'));
    symlinkSync('../../pictures', fixture.getPath('trails/river/images'));
    expect((await checkGuide(fixture)).problems).toEqual([]);
  });
});

test.each([
  ['trails/river/images/bridge.jpg', 'image'],
  ['trails/river/audio/cy.mp3', 'audio'],
  ['trails/river/text/bridge.cy.md', 'transcript'],
  ['trails/river/route.gpx', 'route'],
  [TRAIL_FILE, 'data'],
])('%s over its size limit is refused', async (file, fileType) => {
  const fixture = await createContentFixture();
  truncateSync(fixture.getPath(file), MAX_FILE_BYTES[fileType] + 1);
  expect((await checkGuide(fixture)).problems[0]).toMatchObject({ code: 'file-too-large' });
});
