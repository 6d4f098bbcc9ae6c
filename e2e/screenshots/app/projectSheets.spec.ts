import { createProject, openLatestSurvey, openProject, tapButton } from '../../support/app';
import { test } from '../../support/fixtures';
import { generateReport, openReportBuilder, shareReport } from '../../support/report';
import { editProjectNotes, editProjectRemotely, goOffline, openSetting } from '../../support/sync';

test.beforeEach(({ openApp }) => openApp());

test('sheets of a new project', async ({ page, saveScreenshot }) => {
  await createProject(page, 'Cedar Ridge House');
  await saveScreenshot('project-area-row');
  await tapButton(page, /^Area to survey/);
  await tapButton(page, 'Basement');
  await saveScreenshot('sheet-area');
  await tapButton(page, 'Done');
  await tapButton(page, 'Project actions');
  await tapButton(page, 'Edit project');
  await saveScreenshot('project-form-edit');
  await tapButton(page, /^Assigned to/);
  await saveScreenshot('sheet-assignee');
});

test('sheets of the survey details', async ({ page, saveScreenshot }) => {
  await openProject(page);
  await openLatestSurvey(page);
  await tapButton(page, /^Survey details/);
  for (const [buttonName, screenshotName] of [
    [/^Technician/, 'sheet-technician'],
    [/^Instrument/, 'sheet-instrument'],
    ['Delete survey', 'sheet-delete-survey'],
  ] as const) {
    await tapButton(page, buttonName);
    await saveScreenshot(screenshotName);
    await tapButton(page, 'Close');
  }
});

test('the date of the site conditions', async ({ page, saveScreenshot }) => {
  await openProject(page);
  await tapButton(page, /^Site conditions/);
  await tapButton(page, /^Latest conditions/);
  await saveScreenshot('sheet-conditions-date');
});

test('revoking a link', async ({ page, saveScreenshot }) => {
  await openReportBuilder(page, 'Mill Street Duplex');
  await generateReport(page);
  await shareReport(page);
  await tapButton(page, 'Close');
  await tapButton(page, /Link expires/);
  await tapButton(page, /^Revoke link/);
  await saveScreenshot('sheet-revoke-link');
});

test('discarding unsent work', async ({ page, context, server, saveScreenshot }) => {
  await goOffline(page);
  await editProjectNotes(page, 'Sample Residence', 'Dog in the yard.');
  await editProjectRemotely(server.url, 'Sample Residence', { deleted: true });
  await context.setOffline(false);
  await openSetting(page, /^Recently deleted/);
  await tapButton(page, 'Discard my unsent work');
  await saveScreenshot('sheet-discard-unsent');
});
