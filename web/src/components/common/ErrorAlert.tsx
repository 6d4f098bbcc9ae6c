import { Alert } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../services/api/requestErrors';
import { Icon } from './Icon';

/** Shows why a request failed, or nothing while `error` is undefined. */
export function ErrorAlert({ error }: { error: unknown }): ReactElement | null {
  if (error === undefined) return null;
  return (
    <Alert color="danger" p="sm" icon={<Icon path={mdiAlertCircleOutline} />}>
      {getErrorMessage(error)}
    </Alert>
  );
}
