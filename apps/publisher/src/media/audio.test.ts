import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import {
  createMp3,
  createTemporaryDirectory,
  createWav,
  readMediaFixture,
} from '../../../../test/support/content-fixture';
import { inspectAudio } from './inspect-audio';
import { convertWavToMp3 } from './mp3';

/** Always uses the extension .mp3, so that each test also shows that the content decides the format. */
function inspectBytes(bytes) {
  const filePath = path.join(createTemporaryDirectory(), 'recording.mp3');
  writeFileSync(filePath, bytes);
  return inspectAudio(filePath);
}

test.each([
  ['mp3', () => createMp3(2)],
  ['m4a', () => readMediaFixture('aac.m4a')],
  ['wav', () => createWav(2)],
])('identifies %s and its duration', async (format, createBytes) => {
  expect(await inspectBytes(await createBytes())).toEqual({ format, durationSec: expect.closeTo(2, 0) });
});

test.each([
  ['alac.m4a', 'Apple Lossless'],
  ['silence.opus', 'Opus'],
])('refuses %s, naming its codec and the fix', async (name, codec) => {
  await expect(inspectBytes(readMediaFixture(name))).rejects.toMatchObject({
    message: expect.stringContaining(codec),
    fix: expect.stringContaining('Export it as MP3'),
  });
});

test.each([
  ['an empty file', () => ''],
  ['an HTML page', () => '<html>Not found</html>'],
  ['a truncated M4A', () => readMediaFixture('aac.m4a').subarray(0, 1000)],
  ['a truncated MP3', () => readMediaFixture('info-header.mp3').subarray(0, 1000)],
  ['a WAV with no samples', () => createWav(0)],
])('refuses %s', async (_description, createBytes) => {
  await expect(inspectBytes(createBytes())).rejects.toMatchObject({ name: 'UserError' });
});

test('accepts a complete MP3 whose header declares its duration', async () => {
  expect((await inspectBytes(readMediaFixture('info-header.mp3'))).durationSec).toBeCloseTo(2, 0);
});

test('refuses a recording over the duration limit', async () => {
  const mp3 = Buffer.concat(Array(200).fill(await createMp3(10)));
  await expect(inspectBytes(mp3)).rejects.toThrow('over the limit of 30');
});

test('converts WAV to the same MP3 however the stream is chunked', async () => {
  const wav = createWav(2);
  const chunks = [wav.subarray(0, 21), wav.subarray(21, 9001), wav.subarray(9001)];
  expect((await convertWavToMp3(chunks, 64)).equals(await convertWavToMp3([wav], 64))).toBe(true);
});
