import { deburr } from 'es-toolkit';

import { cleanTypedText } from '../admin/typedText';
import type { Project } from './project';

// A keystroke searches every project, and an unchanged project keeps its identity.
const searchTextsByProject = new WeakMap<Project, string>();

/** Removes the differences of case, accents and punctuation. */
export function normalizeSearchText(text: string): string {
  return deburr(cleanTypedText(text))
    .toLowerCase()
    .replaceAll(/['‘’.]/g, '')
    .replaceAll(/[,#]/g, ' ');
}

export function listSearchWords(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}

function getSearchText(project: Project): string {
  const cachedText = searchTextsByProject.get(project);
  if (cachedText !== undefined) return cachedText;
  const searchText = normalizeSearchText(`${project.clientName} ${project.address}`);
  searchTextsByProject.set(project, searchText);
  return searchText;
}

/** Matches a project whose client name and address together hold every word of `query`. */
export function createProjectMatcher(query: string): (project: Project) => boolean {
  const words = listSearchWords(query);
  return (project) => {
    // Without a query, the list opens without normalizing any text.
    if (words.length === 0) return true;
    const searchText = getSearchText(project);
    return words.every((word) => searchText.includes(word));
  };
}
