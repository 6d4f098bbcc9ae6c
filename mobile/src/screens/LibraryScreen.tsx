import type { ReactElement } from 'react';

import { LibraryPage } from '../components/pages/library/LibraryPage';

export function LibraryScreen(): ReactElement {
  return <LibraryPage />;
}
