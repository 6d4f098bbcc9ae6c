import {
  addAnglesDeg,
  MAX_UNDERLAY_OPACITY,
  MIN_UNDERLAY_OPACITY,
  MINUS_SIGN,
  type Underlay,
} from '@levelmark/core';
import type { ReactElement } from 'react';

import { SliderRow } from './SliderRow';
import type { UnderlayDraft } from './useUnderlayDraft';

// Below 45, so that the slider never crosses into the next quarter turn.
const MAX_TILT_DEG = 44.5;

// The slider works in whole percent, because its 32-bit value of 0.9 can exceed the limit.
function convertToOpacity(percent: number): Partial<Underlay> {
  return { opacity: Math.round(percent) / 100 };
}

export function AdjustControls({ draft }: { draft: UnderlayDraft }): ReactElement {
  const { underlay, previewChanges, saveChanges } = draft;
  const opacityPercent = Math.round(underlay.opacity * 100);
  const quarterTurnsDeg = 90 * Math.round(underlay.rotationDeg / 90);
  const convertToRotation = (tiltDeg: number): Partial<Underlay> => ({
    rotationDeg: addAnglesDeg(quarterTurnsDeg, tiltDeg),
  });

  return (
    <>
      <SliderRow
        label="Opacity"
        valueText={`${opacityPercent}%`}
        value={opacityPercent}
        minimumValue={MIN_UNDERLAY_OPACITY * 100}
        maximumValue={MAX_UNDERLAY_OPACITY * 100}
        step={5}
        onValueChange={(percent) => previewChanges(convertToOpacity(percent))}
        onSlidingComplete={(percent) => saveChanges(convertToOpacity(percent))}
      />
      <SliderRow
        label="Rotation"
        valueText={`${underlay.rotationDeg.toFixed(1).replace('-', MINUS_SIGN)}°`}
        value={underlay.rotationDeg - quarterTurnsDeg}
        minimumValue={-MAX_TILT_DEG}
        maximumValue={MAX_TILT_DEG}
        step={0.5}
        onValueChange={(tiltDeg) => previewChanges(convertToRotation(tiltDeg))}
        onSlidingComplete={(tiltDeg) => saveChanges(convertToRotation(tiltDeg))}
      />
    </>
  );
}
