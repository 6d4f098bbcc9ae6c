import {
  createTombstone,
  formatCount,
  formatLength,
  type Wall,
  type WallProfileHistory,
} from '@levelmark/core';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useUnits } from '../../../services/hooks';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { BottomBar } from '../../layout/BottomBar';
import { ScrollContent } from '../../layout/ScrollContent';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { useWorkspace } from '../workspace/useWorkspace';
import { ProfileResults } from './ProfileResults';
import { WallHeader } from './WallHeader';
import { WallsLayout } from './WallsLayout';
import { WideProfileLayout } from './WideProfileLayout';

interface WallProfileViewProps {
  history: WallProfileHistory;
  /** Receives the wall that was tapped on the plan, if any. */
  onChangeWall: (wall: Wall | undefined) => void;
  onEnterReadings: () => void;
}

export function WallProfileView({
  history,
  onChangeWall,
  onEnterReadings,
}: WallProfileViewProps): ReactElement {
  const { content, saveEdit } = useWorkspace();
  const units = useUnits();
  const isWideLayout = useIsWideLayout();
  const { profile, wall, referenceWarning } = history;
  const caption = compact([
    wall && content.plan.isScaled && formatLength(wall.lengthM, units),
    formatCount(profile.stations.length, 'station'),
  ]).join(' · ');

  const deleteProfile = (): void => {
    if (saveEdit([createTombstone(profile)])) onChangeWall(undefined);
  };

  const header = (
    <>
      <WallHeader
        history={history}
        caption={caption}
        action={{ label: 'Change wall', onPress: () => onChangeWall(undefined) }}
      />
      {referenceWarning !== undefined && <Notice tone="warning" message={referenceWarning} />}
    </>
  );
  const enterButton = <Button label="Enter readings" icon="dialpad" onPress={onEnterReadings} />;
  const results = <ProfileResults history={history} onDelete={deleteProfile} />;

  if (isWideLayout) {
    return (
      <WideProfileLayout history={history} onSelectWall={onChangeWall}>
        {header}
        {results}
        {enterButton}
      </WideProfileLayout>
    );
  }
  return (
    <WallsLayout>
      <ScrollContent>
        {header}
        {results}
      </ScrollContent>
      <BottomBar>{enterButton}</BottomBar>
    </WallsLayout>
  );
}
