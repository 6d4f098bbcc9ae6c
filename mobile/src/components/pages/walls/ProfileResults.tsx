import {
  describePositiveDirection,
  formatCalendarDate,
  formatCount,
  formatElevation,
  listStationRows,
  summarizeStationRows,
  type WallProfileHistory,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { EmptyState } from '../../common/EmptyState';
import { Figure, FigureRow } from '../../common/Figure';
import { PanelList } from '../../layout/PanelList';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { StationTable } from './StationTable';
import { WallChart } from './WallChart';

interface ProfileResultsProps {
  history: WallProfileHistory;
  onDelete: () => void;
}

/** A profile's figures and table: in the panel of a tablet, or in cards with the chart on a phone. */
export function ProfileResults({ history, onDelete }: ProfileResultsProps): ReactElement {
  const units = useUnits();
  const isWideLayout = useIsWideLayout();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const [earlierProfile] = history.earlier;
  const rows = listStationRows(history, units);
  const { largestReadingMm, largestChangeMm } = summarizeStationRows(rows);
  if (largestReadingMm === undefined) {
    return (
      <EmptyState
        icon="chart-line"
        title="No readings on this wall yet"
        message="Enter a reading at each station to draw its profile."
      />
    );
  }

  const figures = (
    <FigureRow>
      <Figure label="Largest reading" value={formatElevation(largestReadingMm, units)} />
      {largestChangeMm !== undefined && (
        <Figure label="Largest change" value={formatElevation(largestChangeMm, units)} />
      )}
    </FigureRow>
  );
  const note = (
    <AppText variant="caption">
      {describePositiveDirection(history.profile.profileType)}
      {earlierProfile
        ? ` Changes are since ${formatCalendarDate(earlierProfile.date)}.`
        : ' There is no earlier profile here to compare with.'}
    </AppText>
  );
  const table = <StationTable rows={rows} hasEarlierProfile={earlierProfile !== undefined} />;

  return (
    <>
      {isWideLayout ? (
        <>
          {figures}
          {note}
          <PanelList>{table}</PanelList>
        </>
      ) : (
        <>
          <Card>
            {figures}
            <WallChart history={history} />
            {note}
          </Card>
          <Card style={styles.table}>{table}</Card>
        </>
      )}
      <Button
        label="Delete profile"
        icon="delete-outline"
        variant="danger"
        onPress={() => setIsDeleteOpen(true)}
      />
      {isDeleteOpen && (
        <ConfirmSheet
          title="Delete this profile?"
          message={`Its ${formatCount(rows.length, 'reading')} will be removed. Earlier surveys keep theirs.`}
          confirmLabel="Delete profile"
          isDestructive
          onConfirm={onDelete}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ table: { paddingVertical: SPACING.xs } });
