import {
  type Calibration,
  getSegmentLength,
  getStraighteningAngleDeg,
  MM_PER_METER,
  type Segment,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { Button } from '../../common/Button';
import { LengthSheet } from '../../common/LengthSheet';
import { SwitchRow } from '../../common/SwitchRow';
import { PanelActions } from '../../layout/PanelActions';

interface ScaleControlsProps {
  line: Segment;
  isCalibrated: boolean;
  onCalibrate: (calibration: Calibration) => void;
}

/** Asks for the true length of `line`. */
export function ScaleControls({
  line,
  isCalibrated,
  onCalibrate,
}: ScaleControlsProps): ReactElement {
  const [shouldStraighten, setShouldStraighten] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tiltDeg = Math.abs(getStraighteningAngleDeg(line));
  const lengthM = getSegmentLength(line);

  return (
    <>
      <SwitchRow
        icon="angle-acute"
        title="Straighten along this line"
        subtitle={`Turns the image by ${tiltDeg.toFixed(1)}°`}
        value={shouldStraighten}
        onValueChange={setShouldStraighten}
      />
      <PanelActions>
        <Button
          label={isCalibrated ? 'Correct this distance' : 'Enter the distance'}
          icon="ruler"
          onPress={() => setIsSheetOpen(true)}
        />
      </PanelActions>
      {isSheetOpen && (
        <LengthSheet
          title="Distance between the points"
          initialMm={isCalibrated ? lengthM * MM_PER_METER : undefined}
          onSubmit={(lengthMm) =>
            onCalibrate({ line, trueLengthM: lengthMm / MM_PER_METER, shouldStraighten })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
