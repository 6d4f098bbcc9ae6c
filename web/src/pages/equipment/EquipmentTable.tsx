import { type Equipment, formatCalendarDate, formatCalibrationAge } from '@levelmark/core';
import { Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPencilOutline, mdiSpiritLevel, mdiTrashCanOutline } from '@mdi/js';
import type { ReactElement } from 'react';

import { ActionMenu } from '../../components/common/ActionMenu';
import { confirmAction } from '../../components/common/confirmAction';
import { type Column, DataTable } from '../../components/common/DataTable';
import { IconTile } from '../../components/common/IconTile';
import { ItemSummary } from '../../components/common/ItemSummary';
import { showResultToast } from '../../components/common/toasts';
import { useRemoveEquipmentMutation } from '../../services/api/companyApi';
import { useNowMs } from '../../services/useNowMs';
import { EquipmentModal } from './EquipmentModal';

function EquipmentActions({ item }: { item: Equipment }): ReactElement {
  const [isEditing, editModal] = useDisclosure();
  const [removeEquipment] = useRemoveEquipmentMutation();

  function confirmRemoval(): void {
    confirmAction({
      title: `Remove ${item.name}?`,
      message: 'Technicians can no longer choose it. Surveys that used it still name it.',
      confirmLabel: 'Remove',
      onConfirm: () => showResultToast(removeEquipment(item.id), 'Equipment removed'),
    });
  }

  return (
    <>
      <ActionMenu
        subject={item.name}
        actions={[
          { label: 'Edit', icon: mdiPencilOutline, onSelect: editModal.open },
          {
            label: 'Remove',
            icon: mdiTrashCanOutline,
            isDestructive: true,
            onSelect: confirmRemoval,
          },
        ]}
      />
      {isEditing && <EquipmentModal item={item} onClose={editModal.close} />}
    </>
  );
}

export function EquipmentTable({ equipment }: { equipment: readonly Equipment[] }): ReactElement {
  const now = new Date(useNowMs());
  const columns: Column<Equipment>[] = [
    {
      header: 'Instrument',
      renderCell: ({ name, serial, calibratedOn }) => (
        <ItemSummary
          leading={<IconTile path={mdiSpiritLevel} />}
          title={name}
          subtitle={serial ? `Serial ${serial}` : 'No serial number'}
        >
          <Text hiddenFrom="xs" textWrap="balance" size="xs" c="dimmed">
            Calibrated {formatCalendarDate(calibratedOn)}, {formatCalibrationAge(calibratedOn, now)}
          </Text>
        </ItemSummary>
      ),
    },
    {
      header: 'Calibrated',
      visibleFrom: 'xs',
      widthPx: 200,
      renderCell: ({ calibratedOn }) => (
        <>
          {formatCalendarDate(calibratedOn)}
          <Text size="sm" c="dimmed">
            {formatCalibrationAge(calibratedOn, now)}
          </Text>
        </>
      ),
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      widthPx: 76,
      renderCell: (item) => <EquipmentActions item={item} />,
    },
  ];
  return (
    <DataTable label="Equipment" columns={columns} rows={equipment} getRowKey={({ id }) => id} />
  );
}
