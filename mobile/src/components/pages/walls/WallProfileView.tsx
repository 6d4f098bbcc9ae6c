import {
  createTombstone,
  describePositiveDirection,
  formatCount,
  formatElevation,
  formatLength,
  listStationRows,
  summarizeStationRows,
  type WallProfileHistory,
} from '@levelmark/core';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { useUnits } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { EmptyState } from '../../common/EmptyState';
import { Figure, FigureRow } from '../../common/Figure';
import { Notice } from '../../common/Notice';
import { BottomBar } from '../../layout/BottomBar';
import { ScrollContent } from '../../layout/ScrollContent';
import { useWorkspace } from '../workspace/useWorkspace';
import { StationTable } from './StationTable';
import { WallCard } from './WallCard';
import { WallChart } from './WallChart';
import { WallsLayout } from './WallsLayout';

interface WallProfileViewProps {
  history: WallProfileHistory;
  onChangeWall: () => void;
  onEnterReadings: () => void;
}

export function WallProfileView({
  history,
  onChangeWall,
  onEnterReadings,
}: WallProfileViewProps): ReactElement {
  const { content, saveEdit } = useWorkspace();
  const units = useUnits();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const { profile, wall, earlier, referenceWarning } = history;
  const rows = listStationRows(history, units);
  const { largestReadingMm, largestChangeMm } = summarizeStationRows(rows);
  const caption = compact([
    wall && content.plan.isScaled && formatLength(wall.lengthM, units),
    formatCount(rows.length, 'station'),
  ]).join(' · ');

  const deleteProfile = (): void => {
    if (saveEdit([createTombstone(profile)])) onChangeWall();
  };

  return (
    <WallsLayout>
      <ScrollContent>
        <WallCard
          history={history}
          caption={caption}
          action={{ label: 'Change wall', onPress: onChangeWall }}
        />
        {referenceWarning !== undefined && <Notice tone="warning" message={referenceWarning} />}
        {largestReadingMm === undefined ? (
          <EmptyState
            icon="chart-line"
            title="No readings on this wall yet"
            message="Enter a reading at each station to draw its profile."
          />
        ) : (
          <>
            <Card>
              <FigureRow>
                <Figure label="Largest reading" value={formatElevation(largestReadingMm, units)} />
                {largestChangeMm !== undefined && (
                  <Figure label="Largest change" value={formatElevation(largestChangeMm, units)} />
                )}
              </FigureRow>
              <WallChart history={history} />
              <AppText variant="caption">
                {describePositiveDirection(profile.profileType)}
                {earlier.length === 0 && ' There is no earlier profile here to compare with.'}
              </AppText>
            </Card>
            <StationTable rows={rows} hasEarlierProfile={earlier.length > 0} />
            <Button
              label="Delete profile"
              icon="delete-outline"
              variant="danger"
              onPress={() => setIsDeleteOpen(true)}
            />
          </>
        )}
      </ScrollContent>
      <BottomBar>
        <Button label="Enter readings" icon="dialpad" onPress={onEnterReadings} />
      </BottomBar>
      {isDeleteOpen && (
        <ConfirmSheet
          title="Delete this profile?"
          message={`Its ${formatCount(rows.length, 'reading')} will be removed. Earlier surveys keep theirs.`}
          confirmLabel="Delete profile"
          isDestructive
          onConfirm={deleteProfile}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
    </WallsLayout>
  );
}
