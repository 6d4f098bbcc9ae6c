import { UPLOAD_LIMIT_MESSAGE } from '@levelmark/core';

import { getErrorMessage, isConnectionError } from '../../../services/api/requestErrors';
import type { IconName } from '../../common/Icon';

export interface ImportFailure {
  icon: IconName;
  title: string;
  message: string;
}

export const IMPORT_FAILURES = {
  cameraDenied: {
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    message: 'Allow it in Settings, or choose a photo that’s already on this device.',
  },
  offline: {
    icon: 'cloud-off-outline',
    title: 'A PDF needs a connection',
    message:
      'Connect and try again, or use a photo or screenshot of the plan. Photos work offline.',
  },
  tooLarge: {
    icon: 'file-alert-outline',
    title: 'This PDF is too large',
    message: `${UPLOAD_LIMIT_MESSAGE} Save the plan’s page as its own file, or use a photo.`,
  },
  unreadable: {
    icon: 'image-broken-variant',
    title: 'Couldn’t import this file',
    message: 'It may be damaged, or the device may be out of space. Try another one.',
  },
} satisfies Record<string, ImportFailure>;

export function describePdfError(error: unknown): ImportFailure {
  if (isConnectionError(error)) return IMPORT_FAILURES.offline;
  return {
    icon: 'file-alert-outline',
    title: 'Couldn’t open this PDF',
    message: getErrorMessage(error),
  };
}
