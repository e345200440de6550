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
import { convertWavToMp3, encodeMp3 } from './mp3';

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
  ['a WAV with no samples', () => createWav(0)],
])('refuses %s', async (_description, createBytes) => {
  await expect(inspectBytes(createBytes())).rejects.toMatchObject({ name: 'UserError' });
});

test.each([
  ['WAV', () => createWav(2)],
  ['constant-bitrate MP3', () => readMediaFixture('info-header.mp3')],
  ['variable-bitrate MP3', () => readMediaFixture('variable-bitrate.mp3')],
])('refuses a %s whose last fifth is missing', async (_format, createBytes) => {
  const bytes = createBytes();
  await expect(inspectBytes(bytes.subarray(0, 0.8 * bytes.length))).rejects.toThrow('cut short');
});

test.each([0x7ffff024, 0xffffffff])('accepts a streamed WAV that declares the size %i', async (size) => {
  const wav = createWav(2);
  wav.writeUInt32LE(size, 4);
  wav.writeUInt32LE(size, 40);
  expect((await inspectBytes(wav)).durationSec).toBeCloseTo(2);
});

test('measures an MP3 whose bitrate changes and which declares no duration', async () => {
  const samples = new Float32Array(5 * 16_000);
  const mp3 = Buffer.concat([await encodeMp3(samples, 16_000, 24), await encodeMp3(samples, 16_000, 96)]);
  expect((await inspectBytes(mp3)).durationSec).toBeCloseTo(10, 0);
});

test.each(['info-header.mp3', 'variable-bitrate.mp3'])('accepts the complete %s', async (name) => {
  expect((await inspectBytes(readMediaFixture(name))).durationSec).toBeCloseTo(2, 0);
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
