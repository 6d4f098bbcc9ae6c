import type { Bounds } from '@levelmark/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { IconButton } from '../common/IconButton';
import { type CanvasController, isShortCanvas } from './useCanvasController';

const ZOOM_STEP = 1.6;

interface CanvasButtonsProps {
  controller: CanvasController;
  bounds: Bounds;
  actions: ReactNode;
}

/** Floats `actions` in the canvas's lower left corner, and the zoom buttons in its lower right. */
export function CanvasButtons({
  controller: { viewport, zoomBy, fitBounds },
  bounds,
  actions,
}: CanvasButtonsProps): ReactElement {
  const isShort = isShortCanvas(viewport);
  return (
    <>
      <View style={[styles.buttons, styles.actions, isShort && styles.column]}>{actions}</View>
      <View style={[styles.buttons, styles.zoomButtons]}>
        {!isShort && (
          <>
            <IconButton
              variant="floating"
              icon="minus"
              label="Zoom out"
              onPress={() => zoomBy(1 / ZOOM_STEP)}
            />
            <IconButton
              variant="floating"
              icon="plus"
              label="Zoom in"
              onPress={() => zoomBy(ZOOM_STEP)}
            />
          </>
        )}
        <IconButton
          variant="floating"
          icon="fit-to-screen-outline"
          label="Fit to screen"
          onPress={() => fitBounds(bounds)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', bottom: SPACING.sm, flexDirection: 'row', gap: SPACING.sm },
  column: { flexDirection: 'column' },
  actions: { left: SPACING.md },
  zoomButtons: { right: SPACING.md },
});
