import { chmodSync, mkdirSync, readdirSync, symlinkSync } from 'node:fs';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  createContentFixture,
  createMp3,
  createTemporaryDirectory,
  createWav,
} from '../../../../test/support/content-fixture';
import { checkGuide } from '../check/check-guide';
import { synthesizeWithEspeak } from './espeak';
import { narrateGuide } from './narrate-guide';

const DRAFT_FILE = 'trails/river/drafts/mill.en.mp3';
const TRANSCRIPT_FILE = 'trails/river/text/mill.en.md';

afterEach(() => vi.unstubAllEnvs());

/** Every clip has a recording, except the English one of "mill". */
async function createUnrecordedFixture() {
  const fixture = await createContentFixture();
  fixture.editTrail((trail) => delete trail.points[1].audio.en);
  return { ...fixture, synthesizeSpeech: vi.fn(async (text) => createWav(text.length / 10)) };
}

async function createNarratedFixture() {
  const fixture = await createUnrecordedFixture();
  await narrateGuide(fixture);
  fixture.synthesizeSpeech.mockClear();
  return fixture;
}

test('speaks only the transcripts with no recording, without their Markdown', async () => {
  const fixture = await createUnrecordedFixture();
  fixture.writeFile(TRANSCRIPT_FILE, 'The **old** [mill](https://example.org).');
  await narrateGuide(fixture);
  expect(fixture.synthesizeSpeech.mock.calls).toEqual([['The old mill.', 'en']]);
});

test('a draft takes the place of a missing recording', async () => {
  expect((await checkGuide(await createNarratedFixture())).problems).toEqual([]);
});

test('keeps a draft whose text is unchanged', async () => {
  const fixture = await createNarratedFixture();
  await narrateGuide(fixture);
  expect(fixture.synthesizeSpeech).not.toHaveBeenCalled();
});

test('check warns of a draft whose text has changed', async () => {
  const fixture = await createNarratedFixture();
  fixture.writeFile(TRANSCRIPT_FILE, 'The mill has gone.');
  expect((await checkGuide(fixture)).problems).toMatchObject([
    { code: 'changed-transcript', fix: expect.stringContaining('narrate') },
  ]);
});

test('renews a draft whose text has changed', async () => {
  const fixture = await createNarratedFixture();
  fixture.writeFile(TRANSCRIPT_FILE, 'The mill has gone.');
  expect((await narrateGuide(fixture)).renewedCount).toBe(1);
  expect((await checkGuide(fixture)).problems).toEqual([]);
});

test('never overwrites a recording saved over a draft', async () => {
  const fixture = await createNarratedFixture();
  const recording = await createMp3(3);
  fixture.writeFile(DRAFT_FILE, recording);
  fixture.writeFile(TRANSCRIPT_FILE, 'The mill has gone.');
  await narrateGuide(fixture);
  expect(fixture.readFile(DRAFT_FILE)).toEqual(recording);
});

test('removes the draft of a removed point', async () => {
  const fixture = await createNarratedFixture();
  fixture.editTrail((trail) => trail.points.pop());
  await narrateGuide(fixture);
  expect(readdirSync(fixture.getPath('trails/river/drafts'))).toEqual(['drafts.json']);
});

test('writes nothing through a link that leaves the content directory', async () => {
  const fixture = await createUnrecordedFixture();
  mkdirSync(fixture.getPath('../outside'));
  symlinkSync(fixture.getPath('../outside'), fixture.getPath('trails/river/drafts'));
  await expect(narrateGuide(fixture)).rejects.toThrow('leads outside');
  expect(readdirSync(fixture.getPath('../outside'))).toEqual([]);
});

describe('synthesizeWithEspeak', () => {
  test('says how to install espeak-ng when it is absent', async () => {
    vi.stubEnv('PATH', createTemporaryDirectory());
    await expect(synthesizeWithEspeak('Helo', 'cy')).rejects.toMatchObject({
      fix: expect.stringContaining('apt install espeak-ng'),
    });
  });

  test('passes the text through stdin', async () => {
    const fixture = await createContentFixture();
    fixture.writeFile('../bin/espeak-ng', `#!${process.execPath}\nprocess.stdin.pipe(process.stdout);`);
    chmodSync(fixture.getPath('../bin/espeak-ng'), 0o755);
    vi.stubEnv('PATH', fixture.getPath('../bin'));
    expect(String(await synthesizeWithEspeak('--help $(dŵr)', 'cy'))).toBe('--help $(dŵr)\n');
  });
});
