import { Button } from '@mantine/core';
import type { ReactElement } from 'react';

import { AuthLayout } from '../components/layout/AuthLayout';

export function CrashPage(): ReactElement {
  return (
    <AuthLayout title="Something went wrong" subtitle="Everything that was marked Saved is safe.">
      <Button onClick={() => window.location.reload()}>Reload the page</Button>
    </AuthLayout>
  );
}
