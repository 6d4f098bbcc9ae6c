import type { SignInRequest } from '@levelmark/core';
import type { Locator, Page } from '@playwright/test';

/** A string matches the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** A tablet shows some sections side by side, where a phone has a tab for each. */
export async function showSection(page: Page, name: string): Promise<void> {
  const tab = page.getByRole('tab', { name });
  await tab.or(page.getByRole('heading', { name, exact: true })).waitFor();
  if (await tab.isVisible()) await tab.click();
}

/** Covered screens stay mounted, so their text is left out. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function signInToApp(page: Page, { email, password }: SignInRequest): Promise<void> {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await tapButton(page, 'Sign in');
  await getVisibleText(page, 'Synced just now').waitFor();
}

export function openProject(page: Page, clientName = 'Sample Residence'): Promise<void> {
  return page.getByRole('button', { name: clientName }).click();
}

/** Starts on the Projects list and ends on the new project. */
export async function createProject(page: Page, clientName: string): Promise<void> {
  await tapButton(page, 'New project');
  await fillField(page, 'Client name', clientName);
  await tapButton(page, 'Save');
  await getButton(page, /^Open survey/).waitFor();
}

/** Starts on a project. */
export async function openLatestSurvey(page: Page, mode = 'Plan'): Promise<void> {
  await tapButton(page, /^Open survey/);
  await selectTab(page, mode);
}
