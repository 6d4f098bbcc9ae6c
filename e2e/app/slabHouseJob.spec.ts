import {
  createProject,
  getVisibleText,
  openLatestSurvey,
  openProject,
  selectTab,
  signInToApp,
  tapButton,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { tapPlan } from '../support/plan';
import { startFollowUp } from '../support/readings';
import { generateReport, readSharedText, shareReport } from '../support/report';
import {
  clickLink,
  commitField,
  generateAndShareReport,
  selectOnPlan,
  submitSignIn,
} from '../support/site';
import {
  addCarpetCorrection,
  drawSlabHouse,
  markCrackAndPhoto,
  measureSlabHouse,
} from '../support/slabHouse';

// The preview prints through the server, so a device without a connection loses these routes only.
const SYNC_ROUTES = /\/(sync|media)\b/;

test('a slab house is surveyed offline, followed up on a tablet and corrected by the office', async ({
  page,
  request,
  openApp,
  createPage,
  newCompanyLogins,
}) => {
  test.slow();
  await openApp({ account: null });
  await signInToApp(page, newCompanyLogins.field);
  await page.route(SYNC_ROUTES, (route) => route.abort());

  await test.step('the topo corrects for the carpet and leaves out the garage', async () => {
    await createProject(page, 'Creek House');
    await openLatestSurvey(page);
    await drawSlabHouse(page);
    await markCrackAndPhoto(page);
    await selectTab(page, 'Elevations');
    await tapPlan(page, [15, 10]);
    await tapButton(page, 'Set reference here');
    await tapButton(page, 'Start readings');
    await addCarpetCorrection(page);
    await measureSlabHouse(page, '.2');
    await tapButton(page, 'View topo');
    await expect(page.getByRole('group', { name: 'Low: −0.3 in' })).toBeVisible();
  });

  await test.step('the report made offline is shared once the connection is back', async () => {
    await tapButton(page, 'Make the report');
    await tapButton(page, 'Mark complete');
    await generateReport(page);
    await tapButton(page, 'Share link');
    await getVisibleText(page, 'A link needs a connection').waitFor();
    await tapButton(page, 'Close');
    await page.unroute(SYNC_ROUTES);
    expect(await readSharedText(request, await shareReport(page))).toContain('Low −0.3');
  });

  await test.step('a follow-up by another member shows the change', async () => {
    const tablet = await createPage();
    await tablet.setViewportSize({ width: 820, height: 1180 });
    await openApp({ account: null, page: tablet });
    await signInToApp(tablet, newCompanyLogins.office);
    await openProject(tablet, 'Creek House');
    await startFollowUp(tablet);
    await tapButton(tablet, 'Start readings');
    await measureSlabHouse(tablet, '0');
    await tapButton(tablet, 'View topo');
    await tapButton(tablet, 'Compare with an earlier survey');
    await expect(tablet.getByRole('group', { name: 'Largest drop: −0.2 in' })).toBeVisible();
    await tapButton(tablet, 'Back');
    await getVisibleText(tablet, /^Synced$/).waitFor();
  });

  await test.step('the office corrects a reading and shares the report again', async () => {
    const site = await createPage();
    await site.setViewportSize({ width: 1440, height: 900 });
    await site.goto('/sign-in');
    await submitSignIn(site, newCompanyLogins.office);
    await site.getByRole('link', { name: 'Creek House' }).click();
    await clickLink(site, 'Plan');
    await selectOnPlan(site, 'Bedroom');
    await commitField(site, 'Room name', 'Guest room');
    await clickLink(site, 'Readings');
    await commitField(site, 'Reading at Corner 2', '-0.1');
    const text = await readSharedText(request, await generateAndShareReport(site));
    for (const expected of ['Guest room', 'Low −0.6']) expect(text).toContain(expected);
  });
});
