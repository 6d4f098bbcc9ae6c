import { test } from '@levelmark/dev/testing/processTest';
import { noop } from 'es-toolkit';
import { expect } from 'vitest';

import { withUploadedFile } from './uploads';

test('rejects a request that was aborted before its file was read', async ({ storage }) => {
  const abortedRequest = {
    headers: {},
    raw: { destroyed: true },
    isMultipart: () => true,
    file: () => new Promise(noop),
  };
  await expect(withUploadedFile(abortedRequest, storage.mediaDirectory, noop)).rejects.toThrow(
    'The file did not arrive completely',
  );
});
