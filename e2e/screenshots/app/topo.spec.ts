import {
  createFollowUpSurvey,
  createPositionNode,
  createReading,
  type Reading,
  type SyncedRecord,
} from '@levelmark/core';
import { ACCOUNTS } from '@levelmark/dev/accounts';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { signIn } from '@levelmark/dev/testing/apiClient';
import type { Page } from '@playwright/test';

import { getButton, openLatestSurvey, openProject, selectTab, tapButton } from '../../support/app';
import { test } from '../../support/fixtures';

const { later } = buildSampleHouse();

/** Taps the canvas at an offset from its center. */
async function tapMap(page: Page, offsetXPx: number, offsetYPx: number): Promise<void> {
  const canvas = page.getByTestId('canvas');
  const { width = 0, height = 0 } = (await canvas.boundingBox()) ?? {};
  await canvas.click({ position: { x: width / 2 + offsetXPx, y: height / 2 + offsetYPx } });
}

async function pushFollowUp(
  url: string,
  readings: Reading[],
  referenceNodeId = later.survey.referenceNodeId,
): Promise<void> {
  const client = await signIn(url, ACCOUNTS.field);
  const followUp = createFollowUpSurvey(later, [], {
    ...client,
    now: new Date(),
    createId: () => crypto.randomUUID(),
  });
  const survey = { ...followUp.survey, referenceNodeId };
  const records: SyncedRecord[] = [
    survey,
    ...followUp.records.slice(1),
    ...readings.map((reading) => createReading(survey, reading, reading.valueMm * 1.2)),
  ];
  await client.push(records);
}

test('topo, section and comparison', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openProject(page);
  await openLatestSurvey(page, 'Topo');
  await saveScreenshot('topo');
  await tapButton(page, 'Section');
  await tapMap(page, -70, 90);
  await saveScreenshot('topo-section-start');
  await tapMap(page, 90, -130);
  await saveScreenshot('topo-section');
  await tapButton(page, 'Close section');
  await tapButton(page, 'Compare with an earlier survey');
  await saveScreenshot('topo-change');
  await selectTab(page, 'Earlier');
  // A tablet has the switches in its panel.
  const hasLayersSheet = await getButton(page, 'Layers').isVisible();
  if (hasLayersSheet) await tapButton(page, 'Layers');
  for (const name of ['Room names', 'Cracks', 'Symbols'])
    await page.getByRole('switch', { name }).click();
  await saveScreenshot('topo-layers');
  if (hasLayersSheet) await tapButton(page, 'Close');
  await tapMap(page, 25, 5);
  await saveScreenshot('topo-earlier');
});

test('an excluded room', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openProject(page, 'Lakeside Trust');
  await openLatestSurvey(page, 'Topo');
  await saveScreenshot('topo-excluded-room');
});

test('too few readings', async ({ page, server, openApp, saveScreenshot }) => {
  await pushFollowUp(server.url, later.readings.slice(1, 3));
  await openApp();
  await openProject(page);
  await openLatestSurvey(page, 'Topo');
  await saveScreenshot('topo-too-few-readings');
  await tapButton(page, 'Compare these points');
  await page.getByRole('radio').first().click();
  await saveScreenshot('topo-few-matches');
});

test('a half-measured floor with another reference', async ({
  page,
  server,
  openApp,
  saveScreenshot,
}) => {
  await pushFollowUp(
    server.url,
    later.readings.filter(({ y }) => y < 7),
    createPositionNode({ x: 2.3, y: 6.9 }).nodeId,
  );
  await openApp();
  await openProject(page);
  await openLatestSurvey(page, 'Topo');
  await saveScreenshot('topo-not-measured');
  await tapButton(page, 'Compare with an earlier survey');
  await saveScreenshot('topo-survey-picker');
  await page.getByRole('radio').last().click();
  await saveScreenshot('topo-different-references');
});
