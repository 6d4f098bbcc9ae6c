import {
  formatLength,
  formatProfileType,
  LIMITS,
  MM_PER_METER,
  type ProfileLocation,
  type Wall,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { useUnits } from '../../../services/hooks';
import { LengthSheet } from '../../common/LengthSheet';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { Sheet } from '../../common/Sheet';
import { useWorkspace } from '../workspace/useWorkspace';
import { WallThumbnail } from './WallThumbnail';

export const PROFILE_TYPE_ICONS = { level: 'arrow-left-right', plumb: 'arrow-up-down' } as const;

interface ProfileTypeSheetProps {
  wall: Wall;
  /** The locations, on any wall, that this survey or an earlier one measured. */
  knownLocations: readonly ProfileLocation[];
  onSelect: (location: ProfileLocation) => void;
  onClose: () => void;
}

export function ProfileTypeSheet({
  wall,
  knownLocations,
  onSelect,
  onClose,
}: ProfileTypeSheetProps): ReactElement {
  const { isScaled } = useWorkspace().content.plan;
  const units = useUnits();
  const [isPositionOpen, setIsPositionOpen] = useState(false);
  const { wallKey, lengthM } = wall;

  if (isPositionOpen) {
    return (
      <LengthSheet
        title="Distance from the corner marked 0"
        minMm={0}
        maxMm={(isScaled ? lengthM : LIMITS.planExtentM) * MM_PER_METER}
        onSubmit={(distanceMm) =>
          onSelect({ wallKey, profileType: 'plumb', distanceAlongWallM: distanceMm / MM_PER_METER })
        }
        onClose={onClose}
      />
    );
  }

  const plumbLocations = knownLocations.filter(
    (location) => location.wallKey === wallKey && location.profileType === 'plumb',
  );
  return (
    <Sheet title={`Wall ${wall.label}`} onClose={onClose}>
      <RowGroup>
        <ListRow
          leading={<WallThumbnail wallKey={wallKey} />}
          title={isScaled ? `${formatLength(lengthM, units)} long` : 'Unscaled'}
          subtitle="Distances run from the corner marked 0"
        />
        <ListRow
          icon={PROFILE_TYPE_ICONS.level}
          title="Level profile"
          subtitle="Along the wall, relative to the reference"
          onPress={() => onSelect({ wallKey, profileType: 'level' })}
        />
        {plumbLocations.map((location) => (
          <ListRow
            key={location.distanceAlongWallM}
            icon={PROFILE_TYPE_ICONS.plumb}
            title={formatProfileType(location, units)}
            subtitle="Measured here before"
            onPress={() => onSelect(location)}
          />
        ))}
        <ListRow
          icon={PROFILE_TYPE_ICONS.plumb}
          title="New plumb profile"
          subtitle="Up a bowing or leaning wall, relative to its base"
          onPress={() => setIsPositionOpen(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
