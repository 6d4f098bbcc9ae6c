import { LIMITS, MM_PER_METER, type WallProfileHistory } from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { IconButton } from '../../common/IconButton';
import { LengthSheet } from '../../common/LengthSheet';
import { useWorkspace } from '../workspace/useWorkspace';

const MAX_WALL_HEIGHT_M = 12;

interface AddStationButtonProps {
  history: WallProfileHistory;
  onAdd: (distM: number) => void;
}

export function AddStationButton({
  history: { profile, wall },
  onAdd,
}: AddStationButtonProps): ReactElement {
  const { isScaled } = useWorkspace().content.plan;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLevel = profile.profileType === 'level';
  const wallLengthM = wall && isScaled ? wall.lengthM : LIMITS.planExtentM;
  return (
    <>
      <IconButton
        variant="floating"
        icon="plus"
        label="Add a station"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LengthSheet
          title={isLevel ? 'Distance from station 0' : 'Height above the base'}
          minMm={0}
          maxMm={(isLevel ? wallLengthM : MAX_WALL_HEIGHT_M) * MM_PER_METER}
          onSubmit={(distanceMm) => onAdd(distanceMm / MM_PER_METER)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
