import { cleanTypedText } from '@levelmark/core';
import { deburr } from 'es-toolkit';

/** Removes the differences of case, accents and apostrophe style. */
export function normalizeSearchText(text: string): string {
  return deburr(cleanTypedText(text)).toLowerCase().replaceAll(/['‘’]/g, '');
}
