import type { Project } from '@levelmark/core';
import { ACCOUNTS } from '@levelmark/dev/accounts';
import { signIn } from '@levelmark/dev/testing/apiClient';
import type { Page } from '@playwright/test';

import { fillField, getButton, openLatestSurvey, openProject, selectTab, tapButton } from './app';
import { clickDialogButton, pullSampleSurvey, pushSampleEdit } from './site';

/** Edits a project through the API, as the office member. */
export async function editProjectRemotely(
  apiUrl: string,
  clientName: string,
  fields: Partial<Project>,
): Promise<void> {
  const office = await signIn(apiUrl, ACCOUNTS.office);
  const { records } = await office.sync({ indexCursor: 0 });
  const stored = records.find(
    ({ record }) => record.recordType === 'project' && record.clientName === clientName,
  );
  if (!stored) throw new Error(`No project has the clientName ${clientName}`);
  await office.push([{ ...stored.record, ...fields, updatedAt: Date.now() }], stored.version);
}

/** Deletes the sample house through the API, and reconnects `page` so that it syncs. */
export async function deleteProjectRemotely(page: Page, apiUrl: string): Promise<void> {
  await page.context().setOffline(true);
  await editProjectRemotely(apiUrl, 'Sample Residence', { deleted: true });
  await page.context().setOffline(false);
}

/** Changes a reading of the sample house's latest survey through the API, as the office member. */
export async function editReadingRemotely(apiUrl: string): Promise<void> {
  const office = await signIn(apiUrl, ACCOUNTS.office);
  const [reading] = (await pullSampleSurvey(office)).readings;
  if (!reading) throw new Error('The latest survey of the sample house has no reading');
  await pushSampleEdit(office, { ...reading, valueMm: reading.valueMm + 1 });
}

/** Deletes the sample house's latest survey. Starts and ends on the Projects list. */
export async function deleteLatestSurvey(page: Page): Promise<void> {
  await openProject(page);
  await openLatestSurvey(page, 'Elevations');
  await tapButton(page, /^Survey details/);
  await tapButton(page, /^Delete survey/);
  await clickDialogButton(page, 'Delete survey');
  await leaveProject(page);
}

/** Starts and ends on the Projects list. */
export async function editProjectNotes(
  page: Page,
  clientName: string,
  notes: string,
): Promise<void> {
  await openProject(page, clientName);
  await tapButton(page, 'Project actions');
  await tapButton(page, 'Edit project');
  await fillField(page, 'Notes', notes);
  await tapButton(page, 'Save');
  await leaveProject(page);
}

async function leaveProject(page: Page): Promise<void> {
  await getButton(page, 'Project actions').waitFor();
  // A wide layout shows the project beside the list.
  if (await getButton(page, 'Back').isVisible()) await tapButton(page, 'Back');
}

export async function openSetting(page: Page, name: RegExp): Promise<void> {
  await selectTab(page, 'Settings');
  await tapButton(page, name);
}

/** Waits until the first sync has downloaded the projects, and ends on the Projects list. */
export async function goOffline(page: Page): Promise<void> {
  await openSetting(page, /^Sync/);
  await page.getByText('Everything is synced').waitFor();
  await page.context().setOffline(true);
  await tapButton(page, 'Back');
  await selectTab(page, 'Projects');
}
