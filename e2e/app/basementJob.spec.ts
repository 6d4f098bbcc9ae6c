import { readPdfText } from '@levelmark/dev/testing/readPdf';
import type { Page } from '@playwright/test';

import { getVisibleText, selectTab, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { typeEntry } from '../support/readings';
import { generateReport, shareReport } from '../support/report';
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

test('a basement is traced from a PDF and its bowing wall is reported', async ({
  page,
  request,
  openApp,
  createPage,
}) => {
  const drawingPdf = await printDrawing(await createPage());
  await openApp({ account: 'emptyCompany' });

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

  await test.step('the report holds the profile', async () => {
    await tapButton(page, 'Back');
    await tapButton(page, 'Report');
    await generateReport(page);
    const response = await request.get(await shareReport(page));
    expect(await readPdfText(await response.body())).toContain('+1.4');
  });
});
