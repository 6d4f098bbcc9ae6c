import {
  addAnglesDeg,
  buildCalibrationScene,
  buildOutlineScene,
  calibrateUnderlay,
  type Calibration,
  formatLength,
  getBounds,
  getSegmentLength,
  listUnderlayCorners,
  type SurveyContent,
  type Underlay,
} from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useUnits } from '../../../services/hooks';
import { CanvasLayer } from '../../canvas/CanvasLayer';
import { PlanCanvas } from '../../canvas/PlanCanvas';
import { UnderlayImage } from '../../canvas/UnderlayImage';
import { useCanvasController } from '../../canvas/useCanvasController';
import type { SheetAction } from '../../common/ActionSheet';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { ListRow } from '../../common/ListRow';
import { SegmentedControl } from '../../common/SegmentedControl';
import { showErrorToast } from '../../common/toast';
import { CanvasScreen } from '../../layout/CanvasScreen';
import { PanelActions } from '../../layout/PanelActions';
import { PanelList } from '../../layout/PanelList';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { useSurveyEditor } from '../workspace/useSurveyEditor';
import { AdjustControls } from './AdjustControls';
import { ScaleControls } from './ScaleControls';
import { useCalibrationPoints } from './useCalibrationPoints';
import { useUnderlayDraft } from './useUnderlayDraft';

const TOOL_OPTIONS = [
  { value: 'scale', label: 'Set scale' },
  { value: 'adjust', label: 'Adjust image' },
] as const;
const HINTS_BY_POINT_COUNT = [
  'Tap one end of a length you know',
  'Tap the other end',
  'Drag the points to fine-tune',
];
const UNSCALED_ROW = {
  icon: 'ruler',
  tone: 'warning',
  title: 'No scale yet',
  subtitle: 'A long wall or dimension line works best',
} as const;
const SCALED_ROW = {
  icon: 'check',
  tone: 'success',
  title: 'Scale set',
  subtitle: 'Tap two other points to check it',
} as const;

interface UnderlayEditorProps {
  content: SurveyContent;
  savedUnderlay: Underlay;
  imageUri: string;
  isDrawingLocked: boolean;
  /** Listed in a tablet's panel. A phone calls `onChooseSource` to show them. */
  sourceActions: readonly SheetAction[];
  onChooseSource: () => void;
}

export function UnderlayEditor({
  content,
  savedUnderlay,
  imageUri,
  isDrawingLocked,
  sourceActions,
  onChooseSource,
}: UnderlayEditorProps): ReactElement {
  const { plan } = content;
  const navigation = useNavigation();
  const units = useUnits();
  const isWideLayout = useIsWideLayout();
  const { saveEdit } = useSurveyEditor(content);
  const [tool, setTool] = useState<'scale' | 'adjust'>('scale');
  const draft = useUnderlayDraft(savedUnderlay, (changed) =>
    saveEdit([{ ...plan, underlay: changed }]),
  );
  const { underlay } = draft;
  const bounds = getBounds([...listUnderlayCorners(underlay), ...plan.outline]);
  const canvas = useCanvasController(bounds);
  const { viewport } = canvas;
  const { points, line, setPoint, clearPoints, dragHandler } = useCalibrationPoints(
    viewport.pxPerM,
  );
  // Printed dimensions are easiest to read on the opaque image.
  const opacity = tool === 'scale' ? 1 : underlay.opacity;
  const lengthText =
    line && underlay.isCalibrated ? formatLength(getSegmentLength(line), units) : undefined;

  const selectTool = (nextTool: typeof tool): void => {
    clearPoints();
    setTool(nextTool);
  };

  const saveCalibration = (calibration: Calibration): void => {
    const result = calibrateUnderlay(content, underlay, calibration, isDrawingLocked);
    if ('error' in result) showErrorToast(result.error);
    else if (saveEdit(result.edit)) clearPoints();
  };

  const toolProps = {
    scale: {
      hint: HINTS_BY_POINT_COUNT[points.length],
      onTap: setPoint,
      dragHandler,
      actions: points.length > 0 && (
        <IconButton variant="floating" icon="close" label="Clear points" onPress={clearPoints} />
      ),
    },
    adjust: {
      hint: 'Drag to move the image',
      dragHandler: draft.dragHandler,
      actions: (
        <IconButton
          variant="floating"
          icon="rotate-right"
          label="Rotate a quarter turn"
          onPress={() => draft.saveChanges({ rotationDeg: addAnglesDeg(underlay.rotationDeg, 90) })}
        />
      ),
    },
  };

  const traceLabel = underlay.isCalibrated ? 'Start tracing' : 'Trace without a scale';
  const panel = (
    <>
      <SegmentedControl options={TOOL_OPTIONS} value={tool} onChange={selectTool} />
      {line ? (
        <ScaleControls
          line={line}
          isCalibrated={underlay.isCalibrated}
          onCalibrate={saveCalibration}
        />
      ) : (
        <>
          {tool === 'adjust' ? (
            <AdjustControls draft={draft} />
          ) : (
            <ListRow {...(underlay.isCalibrated ? SCALED_ROW : UNSCALED_ROW)} />
          )}
          {isWideLayout && (
            <PanelList title="Replace the image">
              {sourceActions.map((action) => (
                <ListRow key={action.title} {...action} />
              ))}
            </PanelList>
          )}
          <PanelActions>
            <Button
              label={plan.outline.length > 0 ? 'Done' : traceLabel}
              variant={underlay.isCalibrated ? 'primary' : 'outlined'}
              onPress={() => navigation.goBack()}
            />
          </PanelActions>
        </>
      )}
    </>
  );

  return (
    <CanvasScreen
      title="Underlay"
      subtitle={content.survey.areaName}
      headerActions={
        !isWideLayout && (
          <IconButton icon="dots-horizontal" label="Replace or remove" onPress={onChooseSource} />
        )
      }
      panel={panel}
    >
      <PlanCanvas controller={canvas} bounds={bounds} {...toolProps[tool]}>
        <UnderlayImage underlay={{ ...underlay, opacity }} uri={imageUri} viewport={viewport} />
        <CanvasLayer
          scene={[
            ...buildOutlineScene(plan.outline, viewport),
            ...buildCalibrationScene(points, lengthText, viewport),
          ]}
          viewport={viewport}
        />
      </PlanCanvas>
    </CanvasScreen>
  );
}
