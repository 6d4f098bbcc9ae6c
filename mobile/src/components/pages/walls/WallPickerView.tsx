import {
  buildSelectedWallScene,
  buildWallPickerScene,
  findWallNear,
  formatCalendarDate,
  formatCount,
  formatWallProfileTitle,
  getPlanBounds,
  listProposedProfileHistories,
  listWallProfileHistories,
  type Point,
  type ProfileLocation,
  type SurveyContent,
  type Wall,
  type WallProfileHistory,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { CanvasLayer } from '../../canvas/CanvasLayer';
import { PlanCanvas } from '../../canvas/PlanCanvas';
import { AppText } from '../../common/AppText';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { FloorLayer } from '../entry/FloorLayer';
import { useWorkspace } from '../workspace/useWorkspace';
import { PROFILE_TYPE_ICONS, ProfileTypeSheet } from './ProfileTypeSheet';
import { WallsLayout } from './WallsLayout';

const TAP_RADIUS_PX = 32;

interface WallPickerViewProps {
  earlierSurveys: readonly SurveyContent[];
  onSelect: (location: ProfileLocation) => void;
}

function describeProgress({ current, earlier: [latest] }: WallProfileHistory): string {
  if (current.stations.length > 0) return formatCount(current.stations.length, 'station');
  return latest ? `Not re-measured since ${formatCalendarDate(latest.date)}` : 'Not re-measured';
}

export function WallPickerView({ earlierSurveys, onSelect }: WallPickerViewProps): ReactElement {
  const { content, canvas } = useWorkspace();
  const units = useUnits();
  const isWideLayout = useIsWideLayout();
  const [tappedWall, setTappedWall] = useState<Wall>();
  const { viewport } = canvas;
  const histories = [
    ...listWallProfileHistories(content, earlierSurveys),
    ...listProposedProfileHistories(content, earlierSurveys),
  ];

  const handleTap = (point: Point): void =>
    setTappedWall(findWallNear(point, content.plan.outline, TAP_RADIUS_PX / viewport.pxPerM));

  const panel =
    histories.length === 0 ? (
      <View>
        <AppText role="heading" variant="title">
          No wall profiles yet
        </AppText>
        <AppText variant="secondary">
          Tap a wall to measure how level it is along its length, or how plumb it is from the floor
          up.
        </AppText>
      </View>
    ) : (
      <ScrollView nestedScrollEnabled style={[styles.list, !isWideLayout && styles.compactList]}>
        <RowGroup>
          {histories.map((history) => (
            <ListRow
              key={history.profile.id}
              icon={PROFILE_TYPE_ICONS[history.profile.profileType]}
              title={formatWallProfileTitle(history, units)}
              subtitle={describeProgress(history)}
              onPress={() => onSelect(history.profile)}
            />
          ))}
        </RowGroup>
      </ScrollView>
    );

  return (
    <WallsLayout panel={panel}>
      <PlanCanvas
        controller={canvas}
        bounds={getPlanBounds(content)}
        hint="Tap a wall"
        hasDotGrid
        onTap={handleTap}
      >
        <FloorLayer hasRoomLabels />
        <CanvasLayer scene={buildWallPickerScene(content, viewport)} viewport={viewport} />
        {tappedWall && (
          <CanvasLayer scene={buildSelectedWallScene(tappedWall, viewport)} viewport={viewport} />
        )}
      </PlanCanvas>
      {tappedWall && (
        <ProfileTypeSheet
          wall={tappedWall}
          knownLocations={histories.map(({ profile }) => profile)}
          onSelect={onSelect}
          onClose={() => setTappedWall(undefined)}
        />
      )}
    </WallsLayout>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
  // Two and a half rows, so that a longer list shows that it scrolls.
  compactList: { maxHeight: 143 },
});
