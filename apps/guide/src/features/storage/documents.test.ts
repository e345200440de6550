import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod/v3';
import { createMemoryStorage } from '../../../../../test/support/stand-ins/storage';
import { createDocuments } from './documents';

const appendItem = (item) => (items) => [...items, item];

function createList(storage, onSaveError = vi.fn()) {
  const options = { key: 'list', formatVersion: 1, schema: z.array(z.string()), defaultValue: [] };
  return createDocuments({ storage, onSaveError }).createDocument(options);
}

async function loadList(storage) {
  const list = createList(storage);
  await list.load();
  return list;
}

async function readItems(storage) {
  return (await loadList(storage)).state.getState();
}

test('an update changes the state synchronously', () => {
  const list = createList(createMemoryStorage());
  void list.update(appendItem('a'));
  expect(list.state.getState()).toEqual(['a']);
});

test('concurrent updates are saved once each, in order', async () => {
  const storage = createMemoryStorage();
  const list = await loadList(storage);
  await Promise.all(['a', 'b', 'c'].map((item) => list.update(appendItem(item))));
  expect(await readItems(storage)).toEqual(['a', 'b', 'c']);
});

test('an update before load keeps the stored value', async () => {
  const storage = createMemoryStorage();
  await createList(storage).update(appendItem('a'));
  await createList(storage).update(appendItem('b'));
  expect(await readItems(storage)).toEqual(['a', 'b']);
});

test('simultaneous updates in two tabs merge in both', async () => {
  const storage = createMemoryStorage();
  const lists = [await loadList(storage), await loadList(storage.openTab())];
  await Promise.all([lists[0].update(appendItem('a')), lists[1].update(appendItem('b'))]);
  await expect.poll(() => lists.map((list) => list.state.getState().join())).toEqual(['a,b', 'a,b']);
});

test('a failed save is reported', async () => {
  const storage = createMemoryStorage();
  const error = new Error('Disk full');
  storage.beforeWrite = vi.fn().mockRejectedValueOnce(error);
  const onSaveError = vi.fn();
  await createList(storage, onSaveError).update(appendItem('a'));
  expect(onSaveError).toHaveBeenCalledExactlyOnceWith(error);
});

test('a failed save is retried with the next update', async () => {
  const storage = createMemoryStorage();
  storage.beforeWrite = vi.fn().mockRejectedValueOnce(new Error('Disk full'));
  const list = await loadList(storage);
  await list.update(appendItem('a'));
  await list.update(appendItem('b'));
  expect(await readItems(storage)).toEqual(['a', 'b']);
});

test('a failed read does not make the next update overwrite the stored value', async () => {
  const storage = createMemoryStorage();
  await createList(storage).update(appendItem('a'));
  vi.spyOn(storage, 'read').mockRejectedValueOnce(new Error('I/O error'));
  await (await loadList(storage)).update(appendItem('b'));
  expect(await readItems(storage)).toEqual(['a', 'b']);
});

test('an update made during a removal is saved', async () => {
  const storage = createMemoryStorage();
  const list = await loadList(storage);
  await Promise.all([list.update(appendItem('a')), list.remove(), list.update(appendItem('b'))]);
  expect(await readItems(storage)).toEqual(['b']);
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"data":["a'],
  ['data of another shape', '{"formatVersion":1,"data":[1]}'],
  ['a newer format', '{"formatVersion":2,"data":["a"]}'],
])('with %s stored', (_name, storedText) => {
  const createStorage = () => createMemoryStorage(new Map([['list', storedText]]));

  test('the document loads as its default and reports that it is unreadable', async () => {
    const list = await loadList(createStorage());
    expect(list.state.getState()).toEqual([]);
    expect(list.isUnreadable()).toBe(true);
  });

  test('an update is saved without overwriting the stored text', async () => {
    const storage = createStorage();
    await createList(storage).update(appendItem('b'));
    expect(await readItems(storage)).toEqual(['b']);
    expect(storage.values.get('list')).toBe(storedText);
  });

  test('an update is saved after another tab has removed the stored text', async () => {
    const storage = createStorage();
    const list = await loadList(storage);
    await createList(storage.openTab()).remove();
    await list.update(appendItem('b'));
    expect(await readItems(storage)).toEqual(['b']);
  });

  test('remove deletes the stored text and its replacement', async () => {
    const storage = createStorage();
    await createList(storage).update(appendItem('b'));
    await createList(storage).remove();
    expect(storage.values.size).toBe(0);
  });
});
