import type { ReactElement } from 'react';

import { RecentlyDeletedPage } from '../components/pages/sync/RecentlyDeletedPage';

export function RecentlyDeletedScreen(): ReactElement {
  return <RecentlyDeletedPage />;
}
