import { PALETTE } from '@levelmark/core';
import { Center } from '@mantine/core';
import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function IconTile({ path, sizePx = 40 }: { path: string; sizePx?: number }): ReactElement {
  return (
    <Center w={sizePx} h={sizePx} bg={PALETTE.iconTile} c="brand" bdrs="md" flex="none">
      <Icon path={path} sizePx={sizePx * 0.55} />
    </Center>
  );
}
