import type { ReactElement } from 'react';

import { SettingsPage } from '../components/pages/settings/SettingsPage';

export function SettingsScreen(): ReactElement {
  return <SettingsPage />;
}
