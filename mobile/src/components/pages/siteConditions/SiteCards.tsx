import { hasSiteValue, SITE_SOURCES, type SiteConditions, type SiteSource } from '@levelmark/core';
import type { ReactElement } from 'react';

import { SiteCard } from './SiteCard';

interface SiteCardsProps {
  /** The latest first. Each card shows the first record that has its value. */
  records: readonly SiteConditions[];
  isStale: boolean;
}

function getUnavailableReason(source: SiteSource, conditions: SiteConditions | undefined): string {
  if (!conditions) return 'Not fetched yet';
  return conditions.failedSources?.includes(source)
    ? 'The source didn’t respond'
    : 'The source has no data for this location';
}

export function SiteCards({ records, isStale }: SiteCardsProps): ReactElement[] {
  const [latestRecord] = records;
  return SITE_SOURCES.map((source) => {
    const conditions = records.find((record) => hasSiteValue(record, source));
    return (
      <SiteCard
        key={source}
        source={source}
        conditions={conditions}
        isStale={isStale || conditions !== latestRecord}
        unavailableReason={getUnavailableReason(source, latestRecord)}
      />
    );
  });
}
