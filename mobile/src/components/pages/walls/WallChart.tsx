import {
  buildWallChartScene,
  formatWallProfileTitle,
  type WallProfileHistory,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useUnits } from '../../../services/hooks';
import { SceneView } from '../../canvas/SceneView';

const HEIGHTS_PX = { level: 200, plumb: 260, compact: 124 };

interface WallChartProps {
  history: WallProfileHistory;
  /** Makes the chart fit above a phone's keypad, with only the latest earlier profile. */
  isCompact?: boolean;
}

export function WallChart({ history, isCompact = false }: WallChartProps): ReactElement {
  const units = useUnits();
  const [widthPx, setWidthPx] = useState(0);
  const earlier = isCompact ? history.earlier.slice(0, 1) : history.earlier;
  const size = {
    widthPx,
    heightPx: HEIGHTS_PX[isCompact ? 'compact' : history.profile.profileType],
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${formatWallProfileTitle(history, units)}`}
      style={{ height: size.heightPx }}
      onLayout={(event) => setWidthPx(event.nativeEvent.layout.width)}
    >
      {widthPx > 0 && (
        <SceneView scene={buildWallChartScene({ ...history, earlier }, size, units)} size={size} />
      )}
    </View>
  );
}
