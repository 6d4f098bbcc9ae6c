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

interface ProjectSearch<Item> {
  /** Normalizes the texts ahead of the first query, which otherwise does it. */
  prepareTexts: () => void;
  /** Finds the items whose client name and address together hold every word of `query`. */
  findMatches: (query: string) => readonly Item[];
}

export function createProjectSearch<Item extends { project: Project }>(
  items: readonly Item[],
): ProjectSearch<Item> {
  // The texts are normalized on demand, so that the list opens without them.
  const listEntries = once(() =>
    items.map((item) => ({
      item,
      text: normalizeSearchText(`${item.project.clientName} ${item.project.address}`),
    })),
  );
  return {
    prepareTexts: () => void listEntries(),
    findMatches(query) {
      const words = listSearchWords(query);
      if (words.length === 0) return items;
      let entries = listEntries();
      for (const word of words) entries = entries.filter(({ text }) => text.includes(word));
      return entries.map(({ item }) => item);
    },
  };
}
