import { ACCOUNTS } from '@levelmark/dev/accounts';
import { createMemoryApi } from '@levelmark/dev/api/createMemoryApi';
import { SEED_IDS } from '@levelmark/dev/seed/companies';
import { buildProject } from '@levelmark/dev/testing/syncRecords';
import { createTestDevice } from '@levelmark/dev/testing/testDevice';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionGate } from '../../../navigation/SessionGate';
import { AdaptersContext } from '../../../services/adapters/AdaptersContext';
import { ServicesProvider } from '../../../services/ServicesProvider';

const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

let api, device, project, survey;

beforeEach(async () => {
  api = createMemoryApi();
  device = await createTestDevice({ ...api.connection, account: ACCOUNTS.field });
  ({ project, survey } = buildProject());
  await device.saveRecords([project, survey]);
});

function findText(text) {
  return screen.findByText(text, {}, { timeout: 30_000 });
}

async function openSyncScreen() {
  await render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <AdaptersContext value={device.adapters}>
        <ServicesProvider services={{ ...api.connection, sessionManager: device.sessionManager }}>
          <SessionGate />
        </ServicesProvider>
      </AdaptersContext>
    </SafeAreaProvider>,
  );
  await fireEvent.press(await findText('Settings'));
  await fireEvent.press(await findText('Sync'));
}

test('uploads a failed photo on Retry', async () => {
  await device.savePhoto(survey, Uint8Array.of(1));
  api.switches.refusal = { code: 'internal_error', path: '/media' };
  for (let count = 0; count < 4; count += 1) await expect(device.syncAll()).rejects.toThrow('500');
  api.switches.refusal = undefined;
  await openSyncScreen();

  await fireEvent.press(await findText('Retry'));

  expect(await findText('Everything is synced')).toBeOnTheScreen();
});

test('shows a failed write', async () => {
  await openSyncScreen();
  jest.spyOn(device.adapters.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

  await act(async () => device.getSession().saveRecords([{ ...project, notes: 'Edited' }]));

  expect(await findText(/not saved on this device/)).toBeOnTheScreen();
});

test('shows Access removed on the sign-in screen after a deactivated member syncs', async () => {
  await openSyncScreen();
  api.setMemberActive(SEED_IDS.members.field, false);

  await fireEvent.press(await findText('Sync now'));

  expect(await findText('Access removed')).toBeOnTheScreen();
});
