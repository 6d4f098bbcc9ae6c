import { formatLength, formatMagnitude } from '@levelmark/core';
import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useCompanyData } from '../../../services/hooks';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';

export function DrawingDefaults(): ReactElement {
  const { units, gridSpacingM, contourIntervalMm, paperSize } = useCompanyData().company;
  return (
    <RowGroup>
      <ListRow icon="ruler" title="Report units" value={capitalize(units)} />
      <ListRow icon="grid" title="Grid spacing" value={formatLength(gridSpacingM, units)} />
      <ListRow
        icon="waves"
        title="Contour interval"
        value={formatMagnitude(contourIntervalMm, units)}
      />
      <ListRow icon="file-outline" title="Paper size" value={capitalize(paperSize)} />
    </RowGroup>
  );
}
