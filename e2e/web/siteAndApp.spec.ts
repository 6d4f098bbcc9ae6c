import { ACCOUNTS } from '@levelmark/dev/accounts';
import { signIn } from '@levelmark/dev/testing/apiClient';
import { readPdfText } from '@levelmark/dev/testing/readPdf';
import {
  getButton,
  getVisibleText,
  openLatestSurvey,
  openProject,
  tapButton,
} from '../support/app';
import { expect, test as base } from '../support/fixtures';
import { tapPlan } from '../support/plan';
import { typeEntry } from '../support/readings';
import {
  chooseAction,
  clickDialogButton,
  clickLink,
  commitField,
  generateAndShareReport,
  openSite,
  pressOnPlan,
  pullSampleSurvey,
  SAMPLE_PATH,
  selectOnPlan,
} from '../support/site';

const test = base.extend({
  app: async ({ createPage, openApp }, provide) => {
    const page = await createPage();
    await page.setViewportSize({ width: 390, height: 844 });
    await openApp({ page });
    await provide(page);
  },
});

test('acceptance 12: a member deactivated on the site is signed out of the app at its next sync', async ({
  page,
  app,
}) => {
  await app.context().setOffline(true);
  await openSite(page, 'admin', '/admin/members');
  await chooseAction(page, 'Field Technician', 'Deactivate');
  await clickDialogButton(page, 'Deactivate');
  await page.getByText('Field Technician is deactivated').waitFor();

  await app.context().setOffline(false);

  await expect(getVisibleText(app, 'Access removed')).toBeVisible();
  await expect(getButton(app, 'Sign in')).toBeVisible();
});

test('corrections made in the office reach the homeowner and the technician', async ({
  page,
  app,
  server,
  request,
}) => {
  const client = await signIn(server.url, ACCOUNTS.office);

  const nodeName =
    await test.step('the technician syncs a survey with a mistyped reading', async () => {
      await openProject(app);
      await openLatestSurvey(app, 'Elevations');
      await tapPlan(app, [30, 10]);
      const nodeLocation = await getVisibleText(app, /^Point /).innerText();
      await typeEntry(app, '−4.2');
      await tapButton(app, 'Back');
      await expect
        .poll(async () =>
          (await pullSampleSurvey(client)).readings.some(({ valueMm }) => valueMm < -100),
        )
        .toBe(true);
      await app.context().setOffline(true);
      return nodeLocation.split(' · ')[0];
    });

  await test.step('the office moves a door and fixes a caption and the reading', async () => {
    await openSite(page, 'office', `${SAMPLE_PATH}/plan`);
    await pressOnPlan(page, await pullSampleSurvey(client), [0.5, 22.5], [0.5, 46]);
    await page.keyboard.press('Escape');
    await selectOnPlan(page, 'Photo pin 3');
    await commitField(page, 'Caption', 'Downspout extended');
    await clickLink(page, 'Readings');
    await commitField(page, `Reading at ${nodeName}`, '-2.4');
  });

  await test.step('the shared PDF has the corrections', async () => {
    const response = await request.get(await generateAndShareReport(page));
    const pdfText = await readPdfText(await response.body());
    expect(pdfText).toContain('Downspout extended');
    expect(pdfText).toContain('Low −2.4');
  });

  await test.step('the app shows the corrections', async () => {
    await app.context().setOffline(false);
    await expect(getVisibleText(app, '−2.4 in')).toBeVisible();
    await openLatestSurvey(app);
    await tapPlan(app, [0.5, 46]);
    await expect(getVisibleText(app, `3' 0" wide`)).toBeVisible();
    await tapPlan(app, [36.5, 35]);
    await expect(app.getByRole('textbox', { name: 'Caption' })).toHaveValue('Downspout extended');
  });
});
