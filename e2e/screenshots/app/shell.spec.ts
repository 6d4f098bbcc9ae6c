import { fillField, openProject, selectTab, showSection, tapButton } from '../../support/app';
import { test } from '../../support/fixtures';

test('captures sign-in', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ account: null });
  await fillField(page, 'Email', 'nobody@example.com');
  await saveScreenshot('sign-in');
  await fillField(page, 'Password', 'any password');
  await tapButton(page, 'Sign in');
  await saveScreenshot('sign-in-error');
  await tapButton(page, 'Forgot password');
  await saveScreenshot('sign-in-forgot');
});

test('captures a first project', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ account: 'emptyCompany' });
  await saveScreenshot('projects-empty');
  await tapButton(page, 'New project');
  await tapButton(page, 'Save');
  await saveScreenshot('project-form-error');
  await fillField(
    page,
    'Client name',
    'The Cañon Ridge Estates Homeowners Association, Building 14',
  );
  await tapButton(page, 'Back');
  await saveScreenshot('project-form-discard');
  await tapButton(page, 'Keep editing');
  await tapButton(page, 'Save');
  await saveScreenshot('project-new');
});

test('captures the tabs and a project', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ account: 'admin' });
  await saveScreenshot('projects');
  await selectTab(page, 'Library');
  for (const name of ['Symbols', 'Equipment', 'Defaults']) {
    await showSection(page, name);
    await saveScreenshot(`library-${name.toLowerCase()}`);
  }
  await selectTab(page, 'Settings');
  await saveScreenshot('settings');
  await selectTab(page, 'Projects');
  await openProject(page);
  await saveScreenshot('project');
  await tapButton(page, 'Project actions');
  await saveScreenshot('project-actions');
  await tapButton(page, 'Delete project');
  await saveScreenshot('project-delete');
});
