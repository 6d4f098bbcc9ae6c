import { range } from 'es-toolkit';
import { z } from 'zod';

import type { KeyValueStore } from '../adapters/storage';

const FORMAT_VERSION = 1;

// Android cannot read an AsyncStorage value above 2 MB. A UTF-16 unit takes at most 3 bytes.
const MAX_CHUNK_LENGTH = 330_000;
const CHUNK_SEPARATOR = '#';

/** A large value alternates between two slots of chunks, so an interrupted write leaves the old one whole. */
const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  value: z.unknown().optional(),
  chunks: z.object({ slot: z.int(), count: z.int() }).optional(),
});
type Envelope = z.infer<typeof envelopeSchema>;

/** JSON values of any size in one namespace. Each write is atomic. Calls must not overlap. */
export interface ValueStorage {
  listKeys: (prefix: string) => string[];
  /** Resolves to undefined for an absent key, and rejects when a value cannot be read. */
  readValue: <Value>(key: string) => Promise<Value | undefined>;
  writeValue: (key: string, value: unknown) => Promise<void>;
  removeValue: (key: string) => Promise<void>;
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const endsInSurrogatePair = (text.codePointAt(start + MAX_CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + MAX_CHUNK_LENGTH + (endsInSurrogatePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKey(key: string, slot: number, index: number): string {
  return `${key}${CHUNK_SEPARATOR}${slot}.${index}`;
}

export async function openValueStorage(
  store: KeyValueStore,
  namespace: string,
): Promise<ValueStorage> {
  const allKeys = await store.getAllKeys();
  const keys = new Set(
    allKeys.filter((key) => key.startsWith(namespace)).map((key) => key.slice(namespace.length)),
  );

  async function readText(key: string): Promise<string> {
    const text = await store.getItem(namespace + key);
    if (text === null) throw new Error(`The stored key ${key} has no value`);
    return text;
  }

  async function writeText(key: string, text: string): Promise<void> {
    await store.setItem(namespace + key, text);
    keys.add(key);
  }

  async function removeText(key: string): Promise<void> {
    await store.removeItem(namespace + key);
    keys.delete(key);
  }

  function listChunkKeys(key: string): string[] {
    return [...keys].filter((other) => other.startsWith(key + CHUNK_SEPARATOR));
  }

  async function readEnvelope(key: string): Promise<Envelope | undefined> {
    return keys.has(key) ? envelopeSchema.parse(JSON.parse(await readText(key))) : undefined;
  }

  /** Returns the keys of the written chunks. */
  async function writeChunks(key: string, text: string): Promise<string[]> {
    const slot = (await readEnvelope(key))?.chunks?.slot === 0 ? 1 : 0;
    const chunks = splitText(text);
    for (const [index, chunk] of chunks.entries())
      await writeText(getChunkKey(key, slot, index), chunk);
    await writeText(
      key,
      JSON.stringify({ formatVersion: FORMAT_VERSION, chunks: { slot, count: chunks.length } }),
    );
    return chunks.map((_, index) => getChunkKey(key, slot, index));
  }

  return {
    listKeys: (prefix) =>
      [...keys].filter((key) => key.startsWith(prefix) && !key.includes(CHUNK_SEPARATOR)),

    async readValue<Value>(key: string) {
      let envelope = await readEnvelope(key);
      if (envelope?.chunks) {
        const { slot, count } = envelope.chunks;
        const chunks = await Promise.all(
          range(count).map((index) => readText(getChunkKey(key, slot, index))),
        );
        envelope = envelopeSchema.parse(JSON.parse(chunks.join('')));
      }
      // The format version identifies the value's type, which was validated before it was stored.
      return envelope?.value as Value | undefined;
    },

    async writeValue(key, value) {
      const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
      let usedChunkKeys: string[] = [];
      if (text.length > MAX_CHUNK_LENGTH) usedChunkKeys = await writeChunks(key, text);
      else await writeText(key, text);
      for (const chunkKey of listChunkKeys(key)) {
        if (!usedChunkKeys.includes(chunkKey)) await removeText(chunkKey);
      }
    },

    async removeValue(key) {
      for (const storedKey of [key, ...listChunkKeys(key)]) await removeText(storedKey);
    },
  };
}
