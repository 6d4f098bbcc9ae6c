import type { Page } from '@playwright/test';
import { fillField, tapButton } from './app';
import { clickLink } from './site';

/** Starts on the web site's project table, and ends on the new project's overview. */
export async function createSiteProject(page: Page): Promise<void> {
  await tapButton(page, 'New project');
  await fillField(page, 'Client name', 'Cedar House');
  await tapButton(page, 'Save');
  await clickLink(page, 'Cedar House');
}

/** Starts on the overview of a project without a location. */
export async function addLocation(page: Page): Promise<void> {
  await tapButton(page, 'Add a location');
  await fillField(page, 'Location', '30.2672, -97.7431');
  await tapButton(page, 'Save');
}

/** Types two walls of a 40 × 30 ft outline, and leaves the shape open. */
export async function startTypedOutline(page: Page): Promise<void> {
  await clickLink(page, 'Plan');
  await fillField(page, 'Length of the next wall', '40');
  await tapButton(page, 'Add wall right');
  await fillField(page, 'Length of the next wall', '30');
  await tapButton(page, 'Add wall down');
}
