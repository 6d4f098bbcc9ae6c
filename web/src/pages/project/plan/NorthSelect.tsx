import { NativeSelect } from '@mantine/core';
import { range, union } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useSurveyContext } from '../projectContext';

const ANGLE_STEP_DEG = 15;

export function NorthSelect(): ReactElement {
  const {
    content: { plan },
    editor,
  } = useSurveyContext();
  const anglesDeg = union(range(0, 360, ANGLE_STEP_DEG), [plan.northAngleDeg ?? 0]).sort(
    (first, second) => first - second,
  );
  const options = anglesDeg.map((angleDeg) => ({
    value: String(angleDeg),
    label: angleDeg === 0 ? 'Straight up' : `${Math.round(angleDeg)}° clockwise`,
  }));
  return (
    <NativeSelect
      label="North arrow"
      data={[{ value: '', label: 'Not shown' }, ...options]}
      value={String(plan.northAngleDeg ?? '')}
      onChange={({ currentTarget: { value } }) =>
        editor.saveEdit([{ ...plan, northAngleDeg: value === '' ? undefined : Number(value) }])
      }
    />
  );
}
