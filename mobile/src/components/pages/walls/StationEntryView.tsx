import {
  areDistancesAligned,
  describePositiveDirection,
  findStation,
  listStationDistancesM,
  type WallProfileHistory,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { ScrollContent } from '../../layout/ScrollContent';
import { useBackButton } from '../../layout/useBackButton';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { useWakeLock } from '../entry/useWakeLock';
import { useWorkspace } from '../workspace/useWorkspace';
import { AddStationButton } from './AddStationButton';
import { StationKeypad } from './StationKeypad';
import { StationPicker } from './StationPicker';
import { WallChart } from './WallChart';
import { WallHeader } from './WallHeader';
import { WallsLayout } from './WallsLayout';
import { WideProfileLayout } from './WideProfileLayout';

interface StationEntryViewProps {
  history: WallProfileHistory;
  onDone: () => void;
}

export function StationEntryView({ history, onDone }: StationEntryViewProps): ReactElement {
  const { content, setMode } = useWorkspace();
  const units = useUnits();
  const isWideLayout = useIsWideLayout();
  const { survey } = content;
  const { profile } = history;
  const [selectedDistM, setSelectedDistM] = useState(() => {
    const proposedM = listStationDistancesM(history, survey.gridSpacingM, units);
    return proposedM.find((distM) => !findStation(profile, distM)) ?? proposedM[0] ?? 0;
  });
  useWakeLock();
  useBackButton(onDone);

  if (profile.profileType === 'level' && survey.referenceNodeId === undefined) {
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

  const selectNextStation = (): void => {
    const nextDistM = distancesM.find((distM) => distM > selectedDistM);
    if (nextDistM === undefined) onDone();
    else setSelectedDistM(nextDistM);
  };

  const selectAddedStation = (addedM: number): void =>
    setSelectedDistM(distancesM.find((distM) => areDistancesAligned(distM, addedM)) ?? addedM);

  const controls = (
    <>
      <WallHeader
        history={history}
        caption={describePositiveDirection(profile.profileType)}
        stationDistanceM={selectedDistM}
        action={{ label: 'Done', onPress: onDone }}
      />
      <StationPicker
        profile={profile}
        distancesM={distancesM}
        selectedDistM={selectedDistM}
        onSelect={setSelectedDistM}
        addButton={<AddStationButton history={history} onAdd={selectAddedStation} />}
      />
    </>
  );
  const keypad = (
    <StationKeypad profile={profile} distM={selectedDistM} onAdvance={selectNextStation} />
  );

  if (isWideLayout) {
    return (
      <WideProfileLayout history={history} stationDistanceM={selectedDistM}>
        {controls}
        {keypad}
      </WideProfileLayout>
    );
  }
  return (
    <WallsLayout panel={keypad} isModeSwitchHidden>
      <ScrollContent>
        {controls}
        {profile.stations.length > 0 && (
          <Card style={styles.chart}>
            <WallChart history={history} isCompact />
          </Card>
        )}
      </ScrollContent>
    </WallsLayout>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: SPACING.xs },
});
