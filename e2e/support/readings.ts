import type { Page } from '@playwright/test';

import { getButton, tapButton } from './app';

const KEY_NAMES: Partial<Record<string, string>> = { '−': 'Change sign', '.': 'Decimal point' };

/** Lists the keys that type `text`, such as `−0.4`. */
export function listEntryKeys(text: string): string[] {
  return Array.from(text.replace('+', ''), (character) => KEY_NAMES[character] ?? character);
}

/** Types on the topmost keypad: a sheet's keypad covers the panel's. */
export async function typeEntry(page: Page, text: string, submitLabel = 'Next'): Promise<void> {
  for (const name of [...listEntryKeys(text), submitLabel])
    await getButton(page, name).last().click();
}

/** Starts on a project and ends in the Elevations mode of a new follow-up. */
export async function startFollowUp(page: Page): Promise<void> {
  await tapButton(page, 'New survey');
  await tapButton(page, 'Start survey');
}
