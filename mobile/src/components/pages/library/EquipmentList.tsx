import { formatCalendarDate } from '@levelmark/core';
import type { ReactElement } from 'react';

import { useCompanyData } from '../../../services/hooks';
import { EmptyState } from '../../common/EmptyState';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';

export function EquipmentList(): ReactElement {
  const equipment = useCompanyData().equipment.filter(({ deleted }) => !deleted);
  if (equipment.length === 0)
    return (
      <EmptyState
        icon="spirit-level"
        title="No equipment yet"
        message="An admin can add instruments on the web site. Reports then name the one you used."
      />
    );
  return (
    <RowGroup>
      {equipment.map(({ id, name, serial, calibratedOn }) => (
        <ListRow
          key={id}
          icon="spirit-level"
          title={name}
          subtitle={`${serial ? `Serial ${serial}` : 'No serial number'}\nCalibrated ${formatCalendarDate(calibratedOn)}`}
        />
      ))}
    </RowGroup>
  );
}
