import { createMemoryStore } from '@levelmark/dev/fakes/memoryStore';
import { beforeEach, expect, test } from 'vitest';

import { openValueStorage } from './valueStorage';

const LARGE_VALUE = '€😀'.repeat(300_000);

let store, storage;

beforeEach(async () => {
  store = createMemoryStore();
  storage = await openValueStorage(store, 'member/');
  await storage.writeValue('key', LARGE_VALUE);
});

async function readAfterRelaunch() {
  return (await openValueStorage(store, 'member/')).readValue('key');
}

test('stores no value above 1 MB', async () => {
  await storage.writeValue('key', '€'.repeat(1_000_000));
  expect(
    Math.max(...[...store.values.values()].map((text) => Buffer.byteLength(text))),
  ).toBeLessThan(1_000_000);
});

test.each(['', 'a', 'ab'])('splits no surrogate pair after the prefix "%s"', async (prefix) => {
  await storage.writeValue('key', prefix + LARGE_VALUE);
  expect([...store.values.values()].every((text) => text.isWellFormed())).toBe(true);
});

test.each([0, 1, 2, 3])(
  'keeps the old value when a write is interrupted after %i chunks',
  async (chunkCount) => {
    let writeCount = 0;
    const setItem = (key, text) =>
      writeCount++ < chunkCount ? store.setItem(key, text) : Promise.reject(new Error('Killed'));
    const interrupted = await openValueStorage({ ...store, setItem }, 'member/');
    await expect(interrupted.writeValue('key', 'x'.repeat(LARGE_VALUE.length))).rejects.toThrow(
      'Killed',
    );
    expect(await readAfterRelaunch()).toBe(LARGE_VALUE);
  },
);

test('removes the chunks of a value that becomes small', async () => {
  await storage.writeValue('key', 'small');
  expect([...store.values.keys()]).toEqual(['member/key']);
});

test('rejects a value with a missing chunk', async () => {
  store.values.delete([...store.values.keys()][0]);
  await expect(readAfterRelaunch()).rejects.toThrow('has no value');
});

test('rejects a value of a later format version', async () => {
  store.values.set('member/key', JSON.stringify({ formatVersion: 2, value: 1 }));
  await expect(readAfterRelaunch()).rejects.toThrow();
});
