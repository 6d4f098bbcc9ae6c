import {
  formatCalendarDate,
  formatCount,
  formatWallProfileTitle,
  listProposedProfileHistories,
  listWallProfileHistories,
  type ProfileLocation,
  type SurveyContent,
  type Wall,
  type WallProfileHistory,
} from '@levelmark/core';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useUnits } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { ListRow } from '../../common/ListRow';
import { PanelList } from '../../layout/PanelList';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { useWorkspace } from '../workspace/useWorkspace';
import { PROFILE_TYPE_ICONS, ProfileTypeSheet } from './ProfileTypeSheet';
import { WallList } from './WallList';
import { WallsCanvas } from './WallsCanvas';
import { WallsLayout } from './WallsLayout';

// Two and a half rows, so that the list shows that it scrolls.
const PHONE_LIST_HEIGHT = 148;

interface WallPickerViewProps {
  earlierSurveys: readonly SurveyContent[];
  /** The wall for which a profile type is being chosen. */
  selectedWall: Wall | undefined;
  onSelectWall: (wall: Wall | undefined) => void;
  onSelectLocation: (location: ProfileLocation) => void;
}

function describeProgress({ current, earlier: [latest] }: WallProfileHistory): string {
  if (current.stations.length > 0) return formatCount(current.stations.length, 'station');
  return latest ? `Not re-measured since ${formatCalendarDate(latest.date)}` : 'Not re-measured';
}

export function WallPickerView({
  earlierSurveys,
  selectedWall,
  onSelectWall,
  onSelectLocation,
}: WallPickerViewProps): ReactElement {
  const { content } = useWorkspace();
  const units = useUnits();
  const isWideLayout = useIsWideLayout();
  const { fontScale } = useWindowDimensions();
  const histories = [
    ...listWallProfileHistories(content, earlierSurveys),
    ...listProposedProfileHistories(content, earlierSurveys),
  ];

  const rows = (
    <>
      {histories.length === 0 && (
        <View>
          <AppText role="heading" variant="title">
            No wall profiles yet
          </AppText>
          <AppText variant="secondary">
            Tap a wall to measure how level it is along its length, or how plumb it is from the
            floor up.
          </AppText>
        </View>
      )}
      {histories.map((history) => (
        <ListRow
          key={history.profile.id}
          icon={PROFILE_TYPE_ICONS[history.profile.profileType]}
          title={formatWallProfileTitle(history, units)}
          subtitle={describeProgress(history)}
          onPress={() => onSelectLocation(history.profile)}
        />
      ))}
      <WallList onSelect={onSelectWall} />
    </>
  );
  const panel = isWideLayout ? (
    <PanelList>{rows}</PanelList>
  ) : (
    <ScrollView nestedScrollEnabled style={{ maxHeight: PHONE_LIST_HEIGHT * fontScale }}>
      {rows}
    </ScrollView>
  );

  return (
    <WallsLayout panel={panel}>
      <WallsCanvas selectedWall={selectedWall} hint="Tap a wall" onSelectWall={onSelectWall} />
      {selectedWall && (
        <ProfileTypeSheet
          wall={selectedWall}
          knownLocations={histories.map(({ profile }) => profile)}
          onSelect={onSelectLocation}
          onClose={() => onSelectWall(undefined)}
        />
      )}
    </WallsLayout>
  );
}
