import { Button, CopyButton, Group, TextInput } from '@mantine/core';
import { mdiCheck, mdiContentCopy } from '@mdi/js';
import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function CopyField({ label, url }: { label: string; url: string }): ReactElement {
  return (
    <Group gap="xs" wrap="nowrap">
      <TextInput
        readOnly
        flex={1}
        aria-label={label}
        value={url}
        onFocus={(event) => event.currentTarget.select()}
      />
      <CopyButton value={url} timeout={2000}>
        {({ copied, copy }) => (
          <Button
            variant="light"
            px="md"
            color={copied ? 'success' : 'brand'}
            leftSection={<Icon path={copied ? mdiCheck : mdiContentCopy} sizePx={18} />}
            onClick={copy}
          >
            {copied ? 'Copied' : 'Copy link'}
          </Button>
        )}
      </CopyButton>
    </Group>
  );
}
