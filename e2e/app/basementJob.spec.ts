import type { Page } from '@playwright/test';

import { getVisibleText, selectTab, signInToApp, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { typeEntry } from '../support/readings';
import { generateReport, readSharedText, shareReport } from '../support/report';
import {
  clickDialogButton,
  clickLink,
  commitField,
  generateAndShareReport,
  openSite,
} from '../support/site';
import { chooseFile, enterDistance, openUnderlayImport } from '../support/underlay';

const LAYOUT_DURATION_MS = 300;
const SHEET_SIZE_FT = 50;
/** A 30 × 20 ft basement. One SVG unit is one foot. */
const DRAWING_HTML = `<body style="margin: 0"><svg style="display: block" viewBox="0 0 ${SHEET_SIZE_FT} ${SHEET_SIZE_FT}">
  <rect x="10" y="15" width="30" height="20" fill="none" stroke="black" stroke-width="0.4" />
  <text x="25" y="13" font-size="2" text-anchor="middle">30' 0"</text>
</svg></body>`;

async function printDrawing(page: Page): Promise<Buffer> {
  await page.setContent(DRAWING_HTML);
  return page.pdf({ width: '8in', height: '8in', pageRanges: '1' });
}

async function tapDrawing(page: Page, xFt: number, yFt: number): Promise<void> {
  await page.waitForTimeout(LAYOUT_DURATION_MS);
  const box = await page.getByTestId('underlay').filter({ visible: true }).boundingBox();
  if (!box) throw new Error('The underlay is not visible');
  const pxPerFt = box.width / SHEET_SIZE_FT;
  await page.mouse.click(box.x + xFt * pxPerFt, box.y + yFt * pxPerFt);
}

test('a basement is traced from a PDF, reported, and corrected by the office', async ({
  page,
  request,
  openApp,
  createPage,
  newCompanyLogins,
}) => {
  test.slow();
  const drawingPdf = await printDrawing(await createPage());
  await openApp({ account: null });
  await signInToApp(page, newCompanyLogins.field);

  await test.step('the traced outline has the scale of the drawing', async () => {
    await openUnderlayImport(page);
    await chooseFile(page, 'PDF', drawingPdf);
    await getVisibleText(page, 'Tap one end').waitFor({ timeout: 60_000 });
    await tapDrawing(page, 10, 15);
    await tapDrawing(page, 40, 15);
    await enterDistance(page, '30');
    await tapButton(page, 'Start tracing');
    await getVisibleText(page, 'Tap the first corner').waitFor();
    await tapDrawing(page, 10, 15);
    await tapDrawing(page, 40, 15);
    await tapDrawing(page, 40, 35);
    await tapDrawing(page, 10, 35);
    await tapButton(page, 'Close shape');
    await expect(getVisibleText(page, /(59|60)\d sq ft/)).toBeVisible();
  });

  await test.step('the plumb profile shows the bow', async () => {
    await selectTab(page, 'Walls');
    await page
      .getByTestId('canvas-transform')
      .getByText('A', { exact: true })
      .click({ force: true });
    await tapButton(page, /^New plumb profile/);
    await typeEntry(page, '15', 'Set');
    for (const gap of ['6', '5.3', '4.6', '5.1']) await typeEntry(page, gap);
    await tapButton(page, 'Done');
    await expect(page.getByRole('group', { name: 'Largest reading: +1.4 in' })).toBeVisible();
  });

  const firstUrl = await test.step('the report holds the profile', async () => {
    await tapButton(page, 'Back');
    await tapButton(page, 'Report');
    await generateReport(page);
    const url = await shareReport(page);
    expect(await readSharedText(request, url)).toContain('+1.4');
    return url;
  });

  const site = await createPage();
  await site.setViewportSize({ width: 1440, height: 900 });
  await openSite(site, newCompanyLogins.office);
  await clickLink(site, 'Cedar Ridge House');

  await test.step('the office sees the drawing under the plan', async () => {
    const pendingImage = site.waitForResponse('**/media/*');
    await site.getByRole('link', { name: /^Open survey/ }).click();
    expect((await pendingImage).ok()).toBe(true);
    await expect(site.locator('svg image')).toBeVisible();
  });

  await test.step('the office hides the drawing', async () => {
    await site.getByRole('switch', { name: 'Show underlay' }).uncheck();
    await expect(site.locator('svg image')).toBeHidden();
  });

  await test.step('the office corrects a mistyped gap', async () => {
    await clickLink(site, 'Readings');
    await clickLink(site, 'See the wall profiles');
    await commitField(site, 'Gap at 2 ft', '4.9');
    await expect(site.getByRole('row', { name: /^2 ft/ })).toContainText('+1.1 in');
  });

  await test.step('the office names the area', async () => {
    await clickLink(site, 'Overview');
    await tapButton(site, /^Edit details/);
    await commitField(site, 'Area', 'Basement');
    await tapButton(site, 'Done');
    await expect(site.getByRole('combobox', { name: 'Survey' })).toContainText('Basement');
  });

  await test.step('the new report holds both corrections', async () => {
    const text = await readSharedText(request, await generateAndShareReport(site));
    for (const expected of ['+1.1 in', 'Basement']) expect(text).toContain(expected);
  });

  await test.step('the office revokes the link of the outdated report', async () => {
    const report = site.getByRole('article').filter({ hasText: 'still opens this version' });
    await report.getByRole('button', { name: 'Revoke link' }).click();
    await clickDialogButton(site, 'Revoke');
    await site.getByText('Link revoked').waitFor();
    expect(await (await request.get(firstUrl)).text()).toContain('no longer available');
  });
});
