import { AxeBuilder } from '@axe-core/playwright';
import {
  buildProjectContent,
  convertToScreen,
  filterRecordsByType,
  fitViewport,
  getPlanBounds,
  METERS_PER_FOOT,
  PLAN_PADDING_PX,
  type Point,
  type SignInRequest,
  type SurveyContent,
  type SyncedRecord,
} from '@levelmark/core';
import { type AccountName, ACCOUNTS } from '@levelmark/dev/accounts';
import { SAMPLE_HOUSE } from '@levelmark/dev/seed/sampleHouse';
import type { ApiClient } from '@levelmark/dev/testing/apiClient';
import { expect, type Page } from '@playwright/test';
import { fillField, tapButton } from './app';

export const SAMPLE_PATH = `/projects/${SAMPLE_HOUSE.id}`;
export const PROJECT_TABS = [
  'overview',
  'plan',
  'readings',
  'topo',
  'walls',
  'cracks',
  'photos',
  'reports',
];
export const ADMIN_PAGES = [
  'members',
  'branding',
  'drawing-defaults',
  'symbols',
  'equipment',
  'export',
];

const SAMPLE_CURSORS = { indexCursor: 0, projectCursors: { [SAMPLE_HOUSE.id]: 0 } };

export async function visitPage(page: Page, path: string): Promise<void> {
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('status', { name: 'Loading' })).toBeHidden();
}

export async function openSite(
  page: Page,
  account: AccountName | SignInRequest,
  path = '/',
): Promise<void> {
  await page.goto('/sign-in');
  await submitSignIn(page, typeof account === 'string' ? ACCOUNTS[account] : account);
  await page.getByRole('banner').waitFor();
  await visitPage(page, path);
}

export async function submitSignIn(page: Page, { email, password }: SignInRequest): Promise<void> {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await tapButton(page, 'Sign in');
}

export async function chooseAction(page: Page, subject: string, action: string): Promise<void> {
  await tapButton(page, `Actions for ${subject}`);
  await page.getByRole('menuitem', { name: action }).click();
}

export function clickDialogButton(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export function clickLink(page: Page, name: string): Promise<void> {
  return page.getByRole('link', { name, exact: true }).click();
}

export async function commitField(page: Page, name: string, text: string): Promise<void> {
  await fillField(page, name, text);
  await page.getByRole('textbox', { name, exact: true }).blur();
}

export async function selectOnPlan(page: Page, name: string): Promise<void> {
  await page.getByRole('combobox', { name: 'Find on the plan' }).fill(name);
  await page.getByRole('option', { name, exact: true }).click();
}

export function waitUntilSaved(page: Page): Promise<void> {
  return expect(page.getByRole('status', { name: 'Save status' })).toHaveText('Saved');
}

type PositionFt = [x: number, y: number];

/** Returns where the editor, fitted to `content`, shows a plan position on the page. */
async function locatePosition(
  page: Page,
  content: SurveyContent,
  [xFt, yFt]: PositionFt,
): Promise<Point> {
  const box = await page.getByRole('img', { name: 'Floor plan' }).boundingBox();
  if (!box) throw new Error('The floor plan is not visible');
  const viewport = fitViewport(
    getPlanBounds(content),
    { widthPx: box.width, heightPx: box.height },
    PLAN_PADDING_PX,
  );
  const { x, y } = convertToScreen(
    { x: xFt * METERS_PER_FOOT, y: yFt * METERS_PER_FOOT },
    viewport,
  );
  return { x: box.x + x, y: box.y + y };
}

/** Presses at `startFt` and releases at `endFt`. Without `endFt` it is a click. */
export async function pressOnPlan(
  page: Page,
  content: SurveyContent,
  startFt: PositionFt,
  endFt = startFt,
): Promise<void> {
  const start = await locatePosition(page, content, startFt);
  const end = await locatePosition(page, content, endFt);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 4 });
  await page.mouse.up();
}

/** Pulls the latest survey of the sample house, as a phone does. */
export async function pullSampleSurvey(client: ApiClient): Promise<SurveyContent> {
  const records = (await client.sync(SAMPLE_CURSORS)).records.map(({ record }) => record);
  const project = filterRecordsByType(records, 'project').find(({ id }) => id === SAMPLE_HOUSE.id);
  const content = project && buildProjectContent(project, records).surveys.at(-1);
  if (!content) throw new Error(`Project ${SAMPLE_HOUSE.id} has no survey`);
  return content;
}

/** Pushes an edit of a record of the sample house, based on its current version. */
export async function pushSampleEdit(client: ApiClient, record: SyncedRecord): Promise<void> {
  const { records } = await client.sync(SAMPLE_CURSORS);
  await client.push([record], records.find((stored) => stored.record.id === record.id)?.version);
}

/** Starts on the plan. Renames the kitchen from `phone` and then, unaware of that, on the site. */
export async function createRoomConflict(page: Page, phone: ApiClient): Promise<void> {
  await selectOnPlan(page, 'Kitchen');
  await page.context().setOffline(true);
  const kitchen = (await pullSampleSurvey(phone)).planItems.find(
    ({ label }) => label === 'Kitchen',
  );
  if (!kitchen) throw new Error('The sample house has no room named Kitchen');
  await pushSampleEdit(phone, { ...kitchen, label: 'Galley' });
  await commitField(page, 'Room name', 'Breakfast room');
  await page.getByText('Not saved').waitFor();
  await page.context().setOffline(false);
  await tapButton(page, 'Retry');
  await waitUntilSaved(page);
}

export async function listSeriousViolations(page: Page): Promise<string[]> {
  // The only frame is the report preview, in which no script can run.
  const { violations } = await new AxeBuilder({ page }).exclude('iframe').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Starts on a project. Returns the report's share link. */
export async function generateAndShareReport(page: Page): Promise<string> {
  await clickLink(page, 'Reports');
  await tapButton(page, 'Generate PDF');
  const createButton = page.getByRole('button', { name: 'Create link' });
  await createButton.click({ timeout: 90_000 });
  await createButton.waitFor({ state: 'hidden' });
  return page.getByLabel('Share link').first().inputValue();
}
