import { readFile } from 'node:fs/promises';

import {
  buildElevationGrid,
  formatElevationValue,
  formatGridProgress,
  formatNodeLocation,
} from '@levelmark/core';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import type { Page } from '@playwright/test';

import {
  fillField,
  getButton,
  getVisibleText,
  openLatestSurvey,
  openProject,
  tapButton,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { dragOnPlan, getPagePosition, startPlanDrag, tapPlan } from '../support/plan';
import { listEntryKeys, startFollowUp, typeEntry } from '../support/readings';

async function setReference(page: Page, positionFt: [number, number]): Promise<void> {
  await openLatestSurvey(page, 'Elevations');
  await tapPlan(page, positionFt);
  await tapButton(page, 'Set reference here');
  await fillField(page, 'Where is it?', 'Hall tile');
  await tapButton(page, 'Start readings');
}

test('enters the sample house at 2 taps a reading or fewer', async ({ page, openApp }) => {
  test.slow();
  const { later } = buildSampleHouse();
  const grid = buildElevationGrid(later);
  const elevationsByLocation = new Map(
    grid.route.map((node) => [formatNodeLocation(node), grid.elevationsByNodeId.get(node.nodeId)]),
  );
  await openApp();
  await openProject(page);
  await startFollowUp(page);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');

  await tapButton(page, 'Start readings');
  let selectedCorrection = 'No correction';
  for (let index = 0; index < later.readings.length; index++) {
    const elevation = elevationsByLocation.get(
      await getVisibleText(page, /^(Point|Corner) /).innerText(),
    );
    const correction = elevation?.correction?.name ?? 'No correction';
    if (correction !== selectedCorrection) {
      await tapButton(page, 'Switch');
      selectedCorrection = correction;
    }
    const text = formatElevationValue(elevation?.reading?.valueMm ?? NaN, 'imperial');
    const hasQuickKey = await getButton(page, `Record ${text}`).isVisible();
    for (const key of hasQuickKey ? [`Record ${text}`] : [...listEntryKeys(text), 'Next'])
      await tapButton(page, key);
  }

  await expect(getVisibleText(page, formatGridProgress(grid, 'imperial'))).toBeVisible();
  console.log(`${tapCount} taps for ${later.readings.length} readings`);
  expect(tapCount / later.readings.length).toBeLessThanOrEqual(2);
});

test('exports the readings as CSV', async ({ page, openApp }) => {
  await openApp();
  await openProject(page);
  await openLatestSurvey(page, 'Elevations');
  await tapButton(page, /^Survey details/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, /^Export readings/),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain(
    '"Corner 2","Primary bedroom",42,0,-1.8,,,-1.8,',
  );
});

test.describe('a first survey', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openProject(page, 'Mill Street Duplex');
    await setReference(page, [15, 10]);
  });

  test('acceptance 7: a reading of 23.6 in (600 mm) is rejected with the range', async ({
    page,
  }) => {
    await typeEntry(page, '23.6');

    await expect(getVisibleText(page, 'Enter a reading between −19.6 and +19.6 in')).toBeVisible();
    await expect(getVisibleText(page, /^1 of \d+ points$/)).toBeVisible();
  });

  test('converts rod readings before and after the laser is moved', async ({ page }) => {
    await tapButton(page, 'Survey setup');
    await tapButton(page, /^Instrument setup/);
    await page.getByRole('radio', { name: 'Laser and rod' }).click();
    await typeEntry(page, '48', 'Set');
    await tapButton(page, 'Record 48.2');

    await tapButton(page, 'Survey setup');
    await tapButton(page, /^Instrument setup/);
    await tapButton(page, 'Re-read Corner 1');
    await typeEntry(page, '60', 'Set');
    await typeEntry(page, '59.7');

    await expect(getVisibleText(page, /^3 of \d+ · −0.2 to \+0.1 in$/)).toBeVisible();
  });

  test('keeps the selected point in view when the canvas shrinks', async ({ page }) => {
    await tapPlan(page, [15, 0]);
    await dragOnPlan(page, [17, 2], [17, 10]);

    await page.setViewportSize({ width: 390, height: 600 });

    const buttonBox = await getButton(page, 'Hide keypad').boundingBox();
    await expect
      .poll(async () => (await getPagePosition(page, [15, 0]))[1])
      .toBeLessThan(buttonBox?.y ?? 0);
  });

  test('a long press adds a point between the grid nodes', async ({ page }) => {
    await startPlanDrag(page, [17, 2]);
    await getVisibleText(page, 'Point D1a').waitFor();
    await page.mouse.up();
    await tapButton(page, 'Record +0.1');

    await expect(getVisibleText(page, /^2 of \d+ · 0.0 to \+0.1 in$/)).toBeVisible();
  });
});

test.describe('two devices that chose different references offline', () => {
  test.beforeEach(async ({ page, openApp, createPage }) => {
    const otherPage = await createPage();
    const devices = [
      { device: page, referenceXFt: 15, entry: '−0.2' },
      { device: otherPage, referenceXFt: 35, entry: '+0.1' },
    ];
    for (const { device, referenceXFt, entry } of devices) {
      await openApp({ page: device });
      await openProject(device, 'Mill Street Duplex');
      await device.context().setOffline(true);
      await setReference(device, [referenceXFt, 10]);
      await tapButton(device, `Record ${entry}`);
    }

    await Promise.all([
      otherPage.waitForResponse('**/sync'),
      otherPage.context().setOffline(false),
    ]);
    await page.context().setOffline(false);

    await expect(getVisibleText(page, 'The reference point has changed')).toBeVisible();
    await tapButton(page, 'Hide keypad');
  });

  test('never mix their readings', async ({ page }) => {
    await expect(getVisibleText(page, '1 reading left out')).toBeVisible();
    await expect(getVisibleText(page, /^2 of \d+ · 0.0 to \+0.1 in$/)).toBeVisible();
  });

  test('convert the readings once the other reference is measured', async ({ page }) => {
    await tapButton(page, 'Resolve');
    await tapButton(page, /^Measure the other reference/);
    await tapButton(page, 'Set up the instrument');
    await page.getByRole('radio', { name: 'Zeroed at the reference' }).click();
    await tapButton(page, 'Record −0.1');
    await tapButton(page, 'Hide keypad');
    await tapButton(page, 'Resolve');
    await tapButton(page, /^Convert to this reference/);
    await expect(getVisibleText(page, /^4 of \d+ · −0.3 to \+0.1 in$/)).toBeVisible();
  });
});
