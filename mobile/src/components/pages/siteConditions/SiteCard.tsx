import {
  describeSiteFigure,
  DROUGHT_CATEGORIES,
  formatRainfallPeriod,
  formatTimestamp,
  SHRINK_SWELL_RATINGS,
  type SiteConditions,
  type SiteSource,
} from '@levelmark/core';
import { upperFirst } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SITE_COLORS, SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Chip } from '../../common/Chip';
import type { IconName } from '../../common/Icon';
import { IconTile } from '../../common/IconTile';
import { RainfallBars } from './RainfallBars';
import { RatingScale } from './RatingScale';

const SOURCE_ICONS: Record<SiteSource, IconName> = {
  rainfall: 'weather-pouring',
  soil: 'layers-triple-outline',
  drought: 'weather-sunny',
};
const SOIL_STEPS = SHRINK_SWELL_RATINGS.map((value) => ({
  value,
  label: upperFirst(value),
  color: SITE_COLORS.shrinkSwell[value],
}));
const DROUGHT_STEPS = DROUGHT_CATEGORIES.map((value) => ({
  value,
  label: upperFirst(value),
  color: SITE_COLORS.drought[value],
}));

interface SiteCardProps {
  source: SiteSource;
  /** A record in which `source` has a value. */
  conditions: SiteConditions | undefined;
  /** Marks the value with its date, when a newer one could not be fetched. */
  isStale: boolean;
  /** Shown when there is no value. */
  unavailableReason: string;
}

function renderGraphic(
  source: SiteSource,
  { rainfallPeriod, soilShrinkSwell, droughtCategory }: SiteConditions,
): ReactNode {
  switch (source) {
    case 'rainfall':
      return rainfallPeriod && <RainfallBars {...rainfallPeriod} />;
    case 'soil':
      return (
        soilShrinkSwell !== 'unknown' && <RatingScale steps={SOIL_STEPS} value={soilShrinkSwell} />
      );
    case 'drought':
      return droughtCategory && <RatingScale steps={DROUGHT_STEPS} value={droughtCategory} />;
  }
}

export function SiteCard({
  source,
  conditions,
  isStale,
  unavailableReason,
}: SiteCardProps): ReactElement {
  const figure = describeSiteFigure(source, conditions, useUnits());
  // The bars show the amounts that the rainfall detail would repeat.
  const period = source === 'rainfall' ? conditions?.rainfallPeriod : undefined;
  const valueDetail = period ? formatRainfallPeriod(period) : figure.detail;
  const detail = figure.isAvailable ? valueDetail : unavailableReason;

  return (
    <Card style={styles.fill}>
      <View style={styles.header}>
        <IconTile icon={SOURCE_ICONS[source]} tone={figure.isAvailable ? 'brand' : 'neutral'} />
        <AppText role="heading" variant="bodyStrong" style={styles.fill}>
          {figure.title}
        </AppText>
        {conditions && isStale && (
          <View>
            <Chip tone="warning" label={`as of ${formatTimestamp(conditions.fetchedAt)}`} />
          </View>
        )}
      </View>
      <View style={styles.fill}>
        <AppText variant="figure" color={figure.isAvailable ? COLORS.text : COLORS.secondaryText}>
          {figure.value}
        </AppText>
        {detail !== '' && <AppText variant="secondary">{detail}</AppText>}
      </View>
      {conditions && renderGraphic(source, conditions)}
      <AppText variant="caption" style={styles.footnote}>
        {figure.explanation} Source: {figure.sourceName}.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  fill: { flexGrow: 1 },
  footnote: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: COLORS.divider },
});
