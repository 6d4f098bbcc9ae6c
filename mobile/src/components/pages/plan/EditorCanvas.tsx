import { getPlanToolHint, type Point } from '@levelmark/core';
import type { ReactElement } from 'react';

import { COLORS, SIZES } from '../../../constants/theme';
import { useCompanyData, useUnits } from '../../../services/hooks';
import { PlanCanvas } from '../../canvas/PlanCanvas';
import { IconButton } from '../../common/IconButton';
import { showToast } from '../../common/toast';
import { Touchable } from '../../common/Touchable';
import { useWorkspace } from '../workspace/useWorkspace';
import { NorthArrow } from './NorthArrow';
import { PlanLayers } from './PlanLayers';
import { UnderlayLayer } from './UnderlayLayer';
import type { PlanEditor } from './usePlanEditor';
import { getEditorBounds } from './usePlanFraming';

export function EditorCanvas({
  editor: { state, dispatch, setSheetName },
  isTyping,
}: {
  editor: PlanEditor;
  isTyping: boolean;
}): ReactElement {
  const { content, projectContent, canvas } = useWorkspace();
  const { symbols } = useCompanyData();
  const units = useUnits();
  const { underlay, northAngleDeg } = content.plan;
  const underlayMedia = projectContent.media.find(({ id }) => id === underlay?.mediaId);

  const handleTap = (point: Point): void => {
    const { draftPoints } = dispatch({ type: 'tap', point }).state;
    // The panel of a new outline has another height, and a fitted canvas would move the first vertex.
    if (draftPoints.length === 1 && state.tool === 'outline') canvas.setTransform(canvas.viewport);
  };
  const toggleSnap = (): void =>
    showToast(
      dispatch({ type: 'toggleSnap' }).state.isSnapEnabled ? 'Snapping on' : 'Snapping off',
    );
  const openNorthSheet = (): void => setSheetName('north');

  // Above the keypad on a small phone, the hint would cover the first wall's dimension.
  const keypadHint =
    state.draftPoints.length < 2 ? 'Type a length, then tap its direction' : undefined;

  const actions = (
    <>
      <IconButton
        variant="floating"
        icon={state.isSnapEnabled ? 'magnet-on' : 'magnet'}
        label={state.isSnapEnabled ? 'Turn snapping off' : 'Turn snapping on'}
        color={state.isSnapEnabled ? COLORS.selection : COLORS.mutedLine}
        onPress={toggleSnap}
      />
      {northAngleDeg === undefined ? (
        <IconButton
          variant="floating"
          icon="compass-outline"
          label="North arrow"
          onPress={openNorthSheet}
        />
      ) : (
        <Touchable aria-label="North arrow" onPress={openNorthSheet}>
          <NorthArrow northAngleDeg={northAngleDeg} sizePx={SIZES.touchTarget} />
        </Touchable>
      )}
    </>
  );

  return (
    <PlanCanvas
      controller={canvas}
      bounds={getEditorBounds(content, state.draftPoints)}
      hint={isTyping ? keypadHint : getPlanToolHint(state, content.plan)}
      hasDotGrid
      actions={actions}
      onTap={handleTap}
      dragHandler={{
        onDragStart: (point) => dispatch({ type: 'dragStart', point }).state.drag !== undefined,
        onDragMove: (point) => dispatch({ type: 'dragMove', point }),
        onDragEnd: (point) => dispatch({ type: 'dragEnd', point }),
        onDragCancel: () => dispatch({ type: 'dragCancel' }),
      }}
    >
      {underlay && underlayMedia && (
        <UnderlayLayer underlay={underlay} media={underlayMedia} viewport={canvas.viewport} />
      )}
      <PlanLayers
        state={state}
        drawing={content}
        symbols={symbols}
        units={units}
        viewport={canvas.viewport}
      />
    </PlanCanvas>
  );
}
