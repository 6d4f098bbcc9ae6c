import { PALETTE, type PlanSymbol } from '@levelmark/core';
import { Card, Center, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import type { ReactElement } from 'react';

import { ActionMenu } from '../../components/common/ActionMenu';
import { confirmAction } from '../../components/common/confirmAction';
import { showResultToast } from '../../components/common/toasts';
import { useRemoveSymbolMutation } from '../../services/api/companyApi';
import { RenameSymbolModal } from './RenameSymbolModal';
import { SymbolGlyph } from './SymbolGlyph';

export function SymbolCard({ symbol }: { symbol: PlanSymbol }): ReactElement {
  const [isRenaming, renameModal] = useDisclosure();
  const [removeSymbol] = useRemoveSymbolMutation();

  function confirmRemoval(): void {
    confirmAction({
      title: `Remove ${symbol.name}?`,
      message: 'Technicians can no longer place it. It stays on the plans that use it.',
      confirmLabel: 'Remove',
      onConfirm: () => showResultToast(removeSymbol(symbol.id), 'Symbol removed'),
    });
  }

  return (
    <Card p="sm">
      <Group gap="sm" wrap="nowrap">
        <Center w={52} h={52} bg={PALETTE.iconTile} bdrs="md" flex="none">
          <SymbolGlyph svgPath={symbol.svgPath} sizePx={32} />
        </Center>
        <Text fz={15} fw={500} lh={1.35} flex={1}>
          {symbol.name}
        </Text>
        <ActionMenu
          subject={symbol.name}
          actions={[
            { label: 'Rename', icon: mdiPencilOutline, onSelect: renameModal.open },
            {
              label: 'Remove',
              icon: mdiTrashCanOutline,
              isDestructive: true,
              onSelect: confirmRemoval,
            },
          ]}
        />
      </Group>
      {isRenaming && <RenameSymbolModal symbol={symbol} onClose={renameModal.close} />}
    </Card>
  );
}
