import {
  areDistancesAligned,
  describePositiveDirection,
  findStation,
  LIMITS,
  listStationDistancesM,
  MM_PER_METER,
  type WallProfileHistory,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { IconButton } from '../../common/IconButton';
import { LengthSheet } from '../../common/LengthSheet';
import { ScrollContent } from '../../layout/ScrollContent';
import { useBackButton } from '../../layout/useBackButton';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { useWakeLock } from '../entry/useWakeLock';
import { useWorkspace } from '../workspace/useWorkspace';
import { StationKeypad } from './StationKeypad';
import { StationStrip } from './StationStrip';
import { WallCard } from './WallCard';
import { WallChart } from './WallChart';
import { WallsLayout } from './WallsLayout';

const MAX_WALL_HEIGHT_M = 12;

interface StationEntryViewProps {
  history: WallProfileHistory;
  onDone: () => void;
}

export function StationEntryView({ history, onDone }: StationEntryViewProps): ReactElement {
  const { content, setMode } = useWorkspace();
  const units = useUnits();
  const isWideLayout = useIsWideLayout();
  const { survey, plan } = content;
  const { profile, wall } = history;
  const [selectedDistM, setSelectedDistM] = useState(() => {
    const proposedM = listStationDistancesM(history, survey.gridSpacingM, units);
    return proposedM.find((distM) => !findStation(profile, distM)) ?? proposedM[0] ?? 0;
  });
  const [isAddOpen, setIsAddOpen] = useState(false);
  useWakeLock();
  useBackButton(onDone);

  const isLevel = profile.profileType === 'level';
  if (isLevel && survey.referenceNodeId === undefined) {
    return (
      <WallsLayout>
        <EmptyState
          icon="target"
          title="Set the reference first"
          message="A level profile is measured from the survey’s reference point."
        >
          <Button label="Choose the reference" onPress={() => setMode('elevations')} />
          <Button label="Not now" variant="outlined" onPress={onDone} />
        </EmptyState>
      </WallsLayout>
    );
  }

  const distancesM = listStationDistancesM(history, survey.gridSpacingM, units, [selectedDistM]);
  const wallLengthM = wall && plan.isScaled ? wall.lengthM : LIMITS.planExtentM;

  const selectNextStation = (): void => {
    const nextDistM = distancesM.find((distM) => distM > selectedDistM);
    if (nextDistM === undefined) onDone();
    else setSelectedDistM(nextDistM);
  };

  const addStation = (distanceMm: number): void => {
    const addedM = distanceMm / MM_PER_METER;
    setSelectedDistM(distancesM.find((distM) => areDistancesAligned(distM, addedM)) ?? addedM);
    setIsAddOpen(false);
  };

  return (
    <WallsLayout
      panel={
        <StationKeypad profile={profile} distM={selectedDistM} onAdvance={selectNextStation} />
      }
    >
      <ScrollContent>
        <WallCard
          history={history}
          caption={describePositiveDirection(profile.profileType)}
          stationDistanceM={selectedDistM}
          action={{ label: 'Done', onPress: onDone }}
        />
        <View style={styles.stations}>
          <StationStrip
            profile={profile}
            distancesM={distancesM}
            selectedDistM={selectedDistM}
            onSelect={setSelectedDistM}
          />
          <IconButton
            variant="floating"
            icon="plus"
            label="Add a station"
            onPress={() => setIsAddOpen(true)}
          />
        </View>
        {profile.stations.length > 0 && (
          <Card style={styles.chart}>
            <WallChart history={history} isCompact={!isWideLayout} />
          </Card>
        )}
      </ScrollContent>
      {isAddOpen && (
        <LengthSheet
          title={isLevel ? 'Distance from station 0' : 'Height above the base'}
          minMm={0}
          maxMm={(isLevel ? wallLengthM : MAX_WALL_HEIGHT_M) * MM_PER_METER}
          onSubmit={addStation}
          onClose={() => setIsAddOpen(false)}
        />
      )}
    </WallsLayout>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: SPACING.sm },
  stations: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
