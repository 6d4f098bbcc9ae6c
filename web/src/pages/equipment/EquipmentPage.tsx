import { Button, Card } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPlus, mdiSpiritLevel } from '@mdi/js';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { PageHeader } from '../../components/layout/PageHeader';
import { useSession } from '../../services/SessionContext';
import { EquipmentModal } from './EquipmentModal';
import { EquipmentTable } from './EquipmentTable';

export function EquipmentPage(): ReactElement {
  const equipment = useSession().equipment.filter(({ deleted }) => !deleted);
  const [isAdding, addModal] = useDisclosure();

  return (
    <>
      <PageHeader
        title="Equipment"
        subtitle="A report names the instrument and its calibration date at the time of the survey."
      >
        <Button leftSection={<Icon path={mdiPlus} />} onClick={addModal.open}>
          Add equipment
        </Button>
      </PageHeader>
      <Card p={4}>
        {equipment.length > 0 ? (
          <EquipmentTable equipment={equipment} />
        ) : (
          <EmptyState
            icon={mdiSpiritLevel}
            title="No equipment yet"
            description="Add your altimeters and laser levels, so that technicians can choose one for each survey."
          />
        )}
      </Card>
      {isAdding && <EquipmentModal onClose={addModal.close} />}
    </>
  );
}
