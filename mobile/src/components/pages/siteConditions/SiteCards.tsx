import { listSiteValues, type SiteConditions } from '@levelmark/core';
import type { ReactElement } from 'react';

import { Columns } from '../../layout/Columns';
import { SiteCard } from './SiteCard';

interface SiteCardsProps {
  /** The latest first. Each card shows the first record that has its value. */
  records: readonly SiteConditions[];
  isStale: boolean;
  isSideBySide: boolean;
}

export function SiteCards({ records, isStale, isSideBySide }: SiteCardsProps): ReactElement {
  return (
    <Columns isSideBySide={isSideBySide}>
      {listSiteValues(records).map((value) => (
        <SiteCard key={value.source} {...value} isStale={isStale || value.isStale} />
      ))}
    </Columns>
  );
}
