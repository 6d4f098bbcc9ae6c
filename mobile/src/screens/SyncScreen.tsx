import type { ReactElement } from 'react';

import { SyncPage } from '../components/pages/sync/SyncPage';

export function SyncScreen(): ReactElement {
  return <SyncPage />;
}
