import { beforeEach, expect, jest, test } from '@jest/globals';
import { fileSystem } from '../../../../../test/support/doubles/expo-file-system';
import { createNativeStorage } from './storage';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../../../test/support/doubles/expo-file-system'),
);

beforeEach(fileSystem.reset);

async function writeValues(key, values) {
  const storage = createNativeStorage();
  for (const value of values) await storage.update(key, () => value);
  return storage;
}

function findFileUri(content) {
  return [...fileSystem.files].find(([, data]) => data.includes(content))[0];
}

test('a new process reads the latest value', async () => {
  await writeValues('key', ['un', 'dau', 'tri\nŵ']);
  expect(await createNativeStorage().read('key')).toBe('tri\nŵ');
});

test('concurrent updates are serialized', async () => {
  const storage = createNativeStorage();
  await Promise.all(
    ['a', 'b', 'c'].map((suffix) => storage.update('key', (current = '') => current + suffix)),
  );
  expect(await storage.read('key')).toBe('abc');
});

test('lists each key with the prefix once', async () => {
  await writeValues('settings', ['1']);
  const storage = await writeValues('track.a', ['1', '2']);
  expect(await storage.listKeys('track.')).toEqual(['track.a']);
});

test('a write to a full disk rejects and keeps the previous value', async () => {
  const storage = await writeValues('key', ['saved']);
  fileSystem.isFull = true;
  await expect(storage.update('key', () => 'unsaved')).rejects.toThrow('No space');
  expect(await storage.read('key')).toBe('saved');
});

test('a file truncated by a power loss falls back to the previous value', async () => {
  const storage = await writeValues('key', ['previous', 'latest']);
  const uri = findFileUri('latest');
  fileSystem.files.set(uri, fileSystem.files.get(uri).subarray(0, -1));
  expect(await storage.read('key')).toBe('previous');
});

test('a corrupt file with no fallback is returned, so that it is not taken for a missing value', async () => {
  const storage = await writeValues('key', ['only']);
  fileSystem.files.set(findFileUri('only'), Buffer.from('corrupt'));
  expect(await storage.read('key')).toBe('corrupt');
});

test('a kill during a removal does not restore an older value', async () => {
  const storage = await writeValues('key', ['previous', 'latest']);
  fileSystem.killAtChange = fileSystem.changeCount + 2;
  await expect(storage.remove('key')).rejects.toThrow('killed');
  fileSystem.restartProcess();
  expect(await createNativeStorage().read('key')).toBe('latest');
});
