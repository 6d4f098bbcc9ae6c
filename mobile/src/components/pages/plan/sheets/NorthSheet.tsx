import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../../constants/theme';
import { AppText } from '../../../common/AppText';
import { Button } from '../../../common/Button';
import { Sheet } from '../../../common/Sheet';
import { useWorkspace } from '../../workspace/useWorkspace';
import { NorthArrow } from '../NorthArrow';
import { ToolButton } from '../ToolButton';

const ARROW_SIZE_PX = 120;
const ROTATION_STEPS_DEG = [-45, -5, 5, 45];

export function NorthSheet({ onClose }: { onClose: () => void }): ReactElement {
  const {
    content: { plan },
    saveEdit,
  } = useWorkspace();
  const [angleDeg, setAngleDeg] = useState((Math.round(plan.northAngleDeg ?? 0) + 360) % 360);

  const saveAngle = (northAngleDeg: number | undefined): void => {
    onClose();
    if (northAngleDeg !== plan.northAngleDeg) saveEdit([{ ...plan, northAngleDeg }]);
  };

  return (
    <Sheet
      title="North arrow"
      subtitle="Turn it until it points north on the plan"
      onClose={onClose}
    >
      <View style={styles.preview}>
        <NorthArrow northAngleDeg={angleDeg} sizePx={ARROW_SIZE_PX} />
        <AppText variant="figure" aria-live="polite">
          {angleDeg}°
        </AppText>
      </View>
      <View style={styles.steps}>
        {ROTATION_STEPS_DEG.map((stepDeg) => (
          <ToolButton
            key={stepDeg}
            icon={stepDeg < 0 ? 'rotate-left' : 'rotate-right'}
            label={`${Math.abs(stepDeg)}° ${stepDeg < 0 ? 'left' : 'right'}`}
            onPress={() => setAngleDeg((current) => (current + stepDeg + 360) % 360)}
          />
        ))}
      </View>
      <Button label="Set north" onPress={() => saveAngle(angleDeg)} />
      {plan.northAngleDeg !== undefined && (
        <Button label="Remove arrow" variant="outlined" onPress={() => saveAngle(undefined)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: SPACING.sm },
  steps: { flexDirection: 'row', gap: SPACING.sm },
});
