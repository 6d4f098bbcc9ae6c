import {
  getBounds,
  getDistanceUnit,
  MM_PER_METER,
  parseLengthMm,
  type WallDirection,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { IconButton } from '../../common/IconButton';
import { Keypad, type KeypadKey } from '../../common/Keypad';
import { KeypadButton } from '../../common/KeypadButton';
import { KeypadDisplay } from '../../common/KeypadDisplay';
import { createLengthKeys } from '../../common/lengthKeys';
import { PanelActions } from '../../layout/PanelActions';
import { useBackButton } from '../../layout/useBackButton';
import { useWorkspace } from '../workspace/useWorkspace';
import type { PlanEditor } from './usePlanEditor';

const MIN_WALL_LENGTH_MM = 10;
const DIRECTIONS: readonly WallDirection[] = ['up', 'left', 'right', 'down'];

/** Adds walls as they are read from a tape: a length, then a direction. */
export function WallKeypad({
  editor: { state, dispatch },
  onHide,
}: {
  editor: PlanEditor;
  onHide: () => void;
}): ReactElement {
  const { canvas } = useWorkspace();
  const units = useUnits();
  const [{ text, error }, setEntry] = useState<{ text: string; error?: string }>({ text: '' });
  const { digitColumns, backspaceKey } = createLengthKeys(text, units, (nextText) =>
    setEntry({ text: nextText }),
  );
  const unit = getDistanceUnit(units);
  useBackButton(onHide);

  const addWall = (direction: WallDirection): void => {
    const lengthMm = parseLengthMm(text, unit);
    if (lengthMm === null || lengthMm < MIN_WALL_LENGTH_MM) {
      setEntry({
        text,
        error: `Type a length such as ${units === 'imperial' ? `12' 6"` : '3.81'}`,
      });
      return;
    }
    const result = dispatch({ type: 'addDraftWall', direction, lengthM: lengthMm / MM_PER_METER });
    if (result.error !== undefined) return;
    setEntry({ text: '' });
    if (result.state.tool === 'outline') canvas.fitBounds(getBounds(result.state.draftPoints));
  };

  const directionKeys = DIRECTIONS.map((direction): KeypadKey => ({
    label: `Draw ${direction}`,
    icon: `arrow-${direction}-bold`,
    variant: 'tinted',
    onPress: () => addWall(direction),
  }));

  return (
    <PanelActions>
      <View style={styles.header}>
        <IconButton icon="chevron-down" label="Hide keypad" onPress={onHide} />
        <View style={styles.display}>
          <KeypadDisplay
            caption={`Wall ${Math.max(state.draftPoints.length, 1)}`}
            text={text}
            placeholder="0"
            unit={/^[\d.]*$/.test(text) ? unit : undefined}
            error={error}
          />
        </View>
        <IconButton
          icon="backspace-outline"
          label={backspaceKey.label}
          isDisabled={text === ''}
          onPress={backspaceKey.onPress}
        />
        <KeypadButton
          label="Close shape"
          variant="primary"
          isDisabled={state.draftPoints.length < 3}
          onPress={() => dispatch({ type: 'closeDraft' })}
          style={styles.closeButton}
        />
      </View>
      <Keypad columns={[...digitColumns, directionKeys]} />
    </PanelActions>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginLeft: -SPACING.sm },
  display: { flex: 1 },
  closeButton: { width: '23%', minHeight: SIZES.button, paddingHorizontal: SPACING.sm },
});
