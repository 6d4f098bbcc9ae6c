import {
  createProject,
  fillField,
  getButton,
  getVisibleText,
  openLatestSurvey,
  openProject,
  selectTab,
  tapButton,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { dragOnPlan, SAMPLE_HOUSE_WALLS, tapPlan, typeWalls } from '../support/plan';

test.describe('an empty plan', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await createProject(page, 'New House');
    await openLatestSurvey(page);
  });

  test('takes the six-wall house with exact dimensions in 20 taps or fewer', async ({ page }) => {
    const counter = await page.evaluateHandle(() => {
      const state = { tapCount: 0 };
      document.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
      return state;
    });

    await typeWalls(page, SAMPLE_HOUSE_WALLS);
    await tapButton(page, 'Close shape');

    await expect(getVisibleText(page, '2,004 sq ft')).toBeVisible();
    for (const lengthFt of [42, 32, 12, 22, 30, 54])
      await expect(getVisibleText(page, `${lengthFt}' 0"`)).toBeVisible();
    expect(await counter.jsonValue()).toEqual({ tapCount: 17 });
  });

  test('keeps an unclosed outline through a change of mode', async ({ page }) => {
    await typeWalls(page, SAMPLE_HOUSE_WALLS.slice(0, 2));

    await selectTab(page, 'Elevations');
    await selectTab(page, 'Plan');

    await expect(getVisibleText(page, `32' 0"`)).toBeVisible();
  });

  test('keeps an unclosed outline through a restart', async ({ page }) => {
    await typeWalls(page, SAMPLE_HOUSE_WALLS);
    await tapButton(page, 'Hide keypad');

    await page.reload();
    await openProject(page, 'New House');
    await openLatestSurvey(page);
    await tapButton(page, 'Close shape');

    await expect(getVisibleText(page, '2,004 sq ft')).toBeVisible();
  });
});

test.describe('the sample plan', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openProject(page);
    await openLatestSurvey(page);
  });

  test('undoes a wall drag in one step', async ({ page }) => {
    await dragOnPlan(page, [6, 54], [6, 48]);
    await expect(getVisibleText(page, '2,004 sq ft')).toBeHidden();

    await tapButton(page, 'Undo');

    await expect(getVisibleText(page, '2,004 sq ft')).toBeVisible();
    await expect(getButton(page, 'Undo')).toBeDisabled();
  });

  test('keeps the details of a traced crack', async ({ page }) => {
    await tapButton(page, 'Crack');
    await dragOnPlan(page, [30, 45], [24, 46], [20, 44]);
    await tapButton(page, 'Floor');
    await tapButton(page, '1/16 in');
    await fillField(page, 'Note', 'Under the table');
    await tapButton(page, 'Close');

    await tapButton(page, 'Select');
    await tapPlan(page, [24, 46]);
    await tapButton(page, 'Details');

    await expect(page.getByRole('dialog', { name: 'Crack C3' })).toContainText(
      'Floor · 1/16 in wide',
    );
    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Under the table');
  });
});

test.describe('crack details on a tablet', () => {
  test.use({ viewport: { width: 820, height: 1180 } });
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openProject(page);
    await openLatestSurvey(page);
    await tapButton(page, /^Crack C2/);
  });

  test('open in the side panel', async ({ page }) => {
    const toolbarBox = await page.getByRole('toolbar').boundingBox();
    const titleBox = await page.getByRole('heading', { name: 'Crack C2' }).boundingBox();

    expect(titleBox?.x).toBe(toolbarBox?.x);
  });

  test('save the typed note when a tap on the plan closes them', async ({ page }) => {
    await fillField(page, 'Note', 'Wider at the top');

    await tapPlan(page, [10, 10]);
    await tapButton(page, 'Details');

    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Wider at the top');
  });
});
