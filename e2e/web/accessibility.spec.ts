import { tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  ADMIN_PAGES,
  listSeriousViolations,
  openSite,
  PROJECT_TABS,
  SAMPLE_PATH,
  selectOnPlan,
  visitPage,
} from '../support/site';

const PATH_GROUPS = {
  general: ['/', '/account', '/sign-in', '/forgot-password'],
  project: PROJECT_TABS.map((tab) => `${SAMPLE_PATH}/${tab}`),
  admin: ADMIN_PAGES.map((name) => `/admin/${name}`),
};
const DIALOG_BUTTONS = {
  '/': 'New project',
  '/admin/members': 'Invite member',
  '/admin/symbols': 'Add symbol',
  '/admin/equipment': 'Add equipment',
};

test.beforeEach(({ page }) => openSite(page, 'admin'));

for (const [group, paths] of Object.entries(PATH_GROUPS)) {
  test(`has no serious axe finding on the ${group} pages`, async ({ page }) => {
    for (const path of paths) {
      await visitPage(page, path);
      expect.soft(await listSeriousViolations(page), path).toEqual([]);
    }
  });

  test(`fits the ${group} pages in 390 px`, async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    for (const path of paths) {
      await visitPage(page, path);
      await expect.soft(page.locator('html'), path).toHaveJSProperty('scrollWidth', 390);
    }
  });
}

test('has no serious axe finding in the form dialogs', async ({ page }) => {
  for (const [path, name] of Object.entries(DIALOG_BUTTONS)) {
    await visitPage(page, path);
    await tapButton(page, name);
    await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');
    expect.soft(await listSeriousViolations(page), name).toEqual([]);
  }
});

test('has no serious axe finding in the side panels of the editor', async ({ page }) => {
  await visitPage(page, `${SAMPLE_PATH}/plan`);
  for (const name of ['Wall A', 'Kitchen', 'Crack C1', 'Photo pin 1']) {
    await selectOnPlan(page, name);
    expect.soft(await listSeriousViolations(page), name).toEqual([]);
    await page.keyboard.press('Escape');
  }
});
