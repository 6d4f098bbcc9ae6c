import { Button, Card, SimpleGrid } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPlus, mdiShapeOutline } from '@mdi/js';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { PageHeader } from '../../components/layout/PageHeader';
import { useSession } from '../../services/SessionContext';
import { AddSymbolModal } from './AddSymbolModal';
import { SymbolCard } from './SymbolCard';

export function SymbolsPage(): ReactElement {
  const symbols = useSession().symbols.filter(({ deleted }) => !deleted);
  const [isAdding, addModal] = useDisclosure();

  return (
    <>
      <PageHeader title="Symbols" subtitle="What technicians can place on a plan.">
        <Button leftSection={<Icon path={mdiPlus} />} onClick={addModal.open}>
          Add symbol
        </Button>
      </PageHeader>
      {symbols.length > 0 ? (
        <SimpleGrid cols={{ base: 1, xs: 2, lg: 3 }} spacing="sm">
          {symbols.map((symbol) => (
            <SymbolCard key={symbol.id} symbol={symbol} />
          ))}
        </SimpleGrid>
      ) : (
        <Card>
          <EmptyState
            icon={mdiShapeOutline}
            title="No symbols"
            description="Add one from an SVG file or a pasted path."
          />
        </Card>
      )}
      {isAdding && <AddSymbolModal onClose={addModal.close} />}
    </>
  );
}
