import { deburr, once } from 'es-toolkit';

import { cleanTypedText } from '../admin/typedText';
import type { Project } from './project';

/** Removes the differences of case, accents and punctuation. */
export function normalizeSearchText(text: string): string {
  return cleanTypedText(text)
    .replaceAll(/[^ -~]+/g, deburr)
    .toLowerCase()
    .replaceAll(/['‘’.]/g, '')
    .replaceAll(/[,#]/g, ' ');
}

export function listSearchWords(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}

/** Returns a search for the `items` whose client name and address together hold every word of a query. */
export function createProjectSearch<Item extends { project: Project }>(
  items: readonly Item[],
): (query: string) => readonly Item[] {
  // The texts are normalized on the first keystroke, so that the list opens without them.
  const listEntries = once(() =>
    items.map((item) => ({
      item,
      text: normalizeSearchText(`${item.project.clientName} ${item.project.address}`),
    })),
  );
  return (query) => {
    const words = listSearchWords(query);
    if (words.length === 0) return items;
    let entries = listEntries();
    for (const word of words) entries = entries.filter(({ text }) => text.includes(word));
    return entries.map(({ item }) => item);
  };
}
