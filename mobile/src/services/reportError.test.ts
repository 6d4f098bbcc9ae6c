import { createSyncScenario } from '@levelmark/dev/testing/syncScenario';
import { expect, test, vi } from 'vitest';

import { reportError } from './reportError';

test('reports a failed request without the project that it carried', async () => {
  const { api, phone, project } = await createSyncScenario();
  api.switches.refusal = { code: 'internal_error' };
  const error = await phone
    .getSession()
    .httpClient.post('/sync', { changes: [{ record: project }] })
    .catch((requestError) => requestError);
  expect(JSON.stringify(error)).toContain(project.clientName);

  reportError(phone.adapters.crashReporter, 'sync', error);

  const [report] = phone.adapters.recordedErrors;
  const fields = Object.getOwnPropertyNames(report).map((name) => report[name]);
  expect(JSON.stringify(fields)).not.toContain(project.clientName);
});

test('identifies crash reports by the member id until sign-out', async () => {
  const { phone } = await createSyncScenario();
  const memberId = phone.getState().account.member.id;
  const setUserId = vi.spyOn(phone.adapters.crashReporter, 'setUserId');
  await phone.relaunchApp();
  await phone.sessionManager.signOut();
  expect(setUserId.mock.calls).toEqual([[memberId], ['']]);
});
