import { ACCOUNTS } from '@levelmark/dev/accounts';
import { signIn } from '@levelmark/dev/testing/apiClient';
import { createSampleJpeg } from '@levelmark/dev/testing/sampleFiles';
import { tapButton } from '../support/app';
import { expect, test as base } from '../support/fixtures';
import {
  clickLink,
  commitField,
  createRoomConflict,
  openSite,
  pressOnPlan,
  pullSampleSurvey,
  SAMPLE_PATH,
  selectOnPlan,
  waitUntilSaved,
} from '../support/site';

const test = base.extend({
  phone: async ({ server }, provide) => provide(await signIn(server.url, ACCOUNTS.field)),
});

async function pullSavedSurvey(page, phone) {
  await waitUntilSaved(page);
  return pullSampleSurvey(phone);
}

async function pullItemLabels(page, phone) {
  return (await pullSavedSurvey(page, phone)).planItems.map(({ label }) => label);
}

test.beforeEach(({ page }) => openSite(page, 'office', `${SAMPLE_PATH}/plan`));

test('snaps a door onto a nearby wall', async ({ page, phone }) => {
  const before = await pullSampleSurvey(phone);
  await page.keyboard.press('d');
  await pressOnPlan(page, before, [6, 0.5]);
  const { planItems } = await pullSavedSurvey(page, phone);
  const door = planItems.find(({ id }) => !before.planItems.some((item) => item.id === id));
  expect(door.points.map(({ y }) => y)).toEqual([0, 0]);
});

test('closes a room with Enter', async ({ page, phone }) => {
  const content = await pullSampleSurvey(phone);
  await tapButton(page, 'Room');
  for (const position of [
    [15, 22],
    [22, 22],
    [22, 28],
  ])
    await pressOnPlan(page, content, position);
  await page.keyboard.press('Enter');
  await commitField(page, 'Room name', 'Nook');
  expect(await pullItemLabels(page, phone)).toContain('Nook');
});

test('numbers a dragged crack', async ({ page, phone }) => {
  await tapButton(page, 'Crack');
  await pressOnPlan(page, await pullSampleSurvey(phone), [3, 42], [9, 50]);
  expect(await pullItemLabels(page, phone)).toContain('C3');
});

test('adds a note', async ({ page, phone }) => {
  await tapButton(page, 'Note');
  await pressOnPlan(page, await pullSampleSurvey(phone), [20, 30]);
  await commitField(page, 'New note', 'Tile is loose');
  expect((await pullSavedSurvey(page, phone)).planItems).toContainEqual(
    expect.objectContaining({ kind: 'note', text: 'Tile is loose' }),
  );
});

test('undoes a deletion with the keyboard', async ({ page, phone }) => {
  await selectOnPlan(page, 'Crack C1');
  await page.keyboard.press('Delete');
  expect(await pullItemLabels(page, phone)).not.toContain('C1');
  await page.keyboard.press('ControlOrMeta+z');
  expect(await pullItemLabels(page, phone)).toContain('C1');
});

test('saves a crack width typed as a fraction', async ({ page, phone }) => {
  await selectOnPlan(page, 'Crack C1');
  await commitField(page, 'Width', '1/4');
  expect((await pullSavedSurvey(page, phone)).planItems).toContainEqual(
    expect.objectContaining({ label: 'C1', widthMm: 6.35 }),
  );
});

test('zooms with the wheel', async ({ page }) => {
  await page.getByRole('img', { name: 'Floor plan' }).hover({ force: true });
  await page.mouse.wheel(0, -600);
  await expect(page.getByRole('img', { name: 'Floor plan' })).toContainText(/2 ft$/);
});

test('reduces and uploads a photo for a pin', async ({ page }) => {
  await selectOnPlan(page, 'Photo pin 3');
  await page.locator('input[type=file]').setInputFiles({
    name: 'wall.jpg',
    mimeType: 'image/jpeg',
    buffer: await createSampleJpeg(4096, 3072),
  });
  await expect(page.getByAltText('Photo 2')).toHaveJSProperty('naturalWidth', 2048);
});

test('removes a photo from a pin', async ({ page, phone }) => {
  await selectOnPlan(page, 'Photo pin 3');
  await tapButton(page, 'Remove photo 1');
  expect((await pullSavedSurvey(page, phone)).photoPins).toContainEqual(
    expect.objectContaining({ pinNumber: 3, mediaIds: [] }),
  );
});

test('rejects a reading above 500 mm', async ({ page }) => {
  await clickLink(page, 'Readings');
  await commitField(page, 'Reading at Corner 1', '600 mm');
  await expect(page.getByText('Enter a reading between −19.6 and +19.6 in')).toBeVisible();
});

test('asks before leaving an edit that failed to save', async ({ page }) => {
  await selectOnPlan(page, 'Kitchen');
  await page.context().setOffline(true);
  await commitField(page, 'Room name', 'Galley');
  await page.getByText('Not saved').waitFor();
  await clickLink(page, 'Projects');
  await expect(page.getByRole('dialog', { name: 'Leave without saving?' })).toBeVisible();
});

test('shows both versions of a conflict after a reload', async ({ page, phone }) => {
  await createRoomConflict(page, phone);
  await page.reload();
  await tapButton(page, 'Review');
  await expect(page.getByRole('row', { name: 'Breakfast room Galley' })).toBeVisible();
});

test('restores the losing version of a conflict', async ({ page, phone }) => {
  await createRoomConflict(page, phone);
  await tapButton(page, 'Review');
  await tapButton(page, 'Use the other version');
  expect(await pullItemLabels(page, phone)).toContain('Galley');
});

test('turns the north arrow', async ({ page, phone }) => {
  await page.getByLabel('North arrow').selectOption('90° clockwise');
  expect((await pullSavedSurvey(page, phone)).plan.northAngleDeg).toBe(90);
});

test('adds the selected symbol', async ({ page, phone }) => {
  await tapButton(page, 'Symbol');
  await page.getByLabel('Symbol to add').selectOption('Helical pier');
  await pressOnPlan(page, await pullSampleSurvey(phone), [20, 30]);
  const { planItems } = await pullSavedSurvey(page, phone);
  expect(planItems.map(({ symbolId }) => symbolId)).toContain('helical-pier');
});
