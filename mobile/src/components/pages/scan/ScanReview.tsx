import {
  applySurveyEdit,
  buildPlanScene,
  buildScanEdit,
  buildScannedWallsScene,
  formatArea,
  getBounds,
  getPolygonArea,
  type ScannedPlan,
  type SurveyContent,
  type SyncedRecord,
} from '@levelmark/core';
import { type ReactElement, useMemo, useState } from 'react';

import { createId } from '../../../services/createId';
import { useCompanyData, useUnits } from '../../../services/hooks';
import { CanvasLayer } from '../../canvas/CanvasLayer';
import { PlanCanvas } from '../../canvas/PlanCanvas';
import { useCanvasController } from '../../canvas/useCanvasController';
import { Button } from '../../common/Button';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { Figure, FigureRow } from '../../common/Figure';
import { IconButton } from '../../common/IconButton';
import { Notice } from '../../common/Notice';
import { CanvasScreen } from '../../layout/CanvasScreen';
import { PanelActions } from '../../layout/PanelActions';
import type { ScanSession } from './useScanSession';

interface ScanReviewProps {
  content: SurveyContent;
  scannedPlan: ScannedPlan;
  session: ScanSession;
  onAccept: (edit: SyncedRecord[]) => void;
}

export function ScanReview({
  content,
  scannedPlan,
  session,
  onAccept,
}: ScanReviewProps): ReactElement {
  const { outline, rooms, doors, walls, isComplete } = scannedPlan;
  const units = useUnits();
  const { symbols } = useCompanyData();
  const [openSheet, setOpenSheet] = useState<'accept' | 'reset'>();
  const bounds = getBounds([...outline, ...walls.flatMap(({ start, end }) => [start, end])]);
  const canvas = useCanvasController(bounds);
  const { viewport } = canvas;
  const edit = useMemo(() => buildScanEdit(content, scannedPlan, createId), [content, scannedPlan]);
  const drawing = useMemo(() => applySurveyEdit(content, edit), [content, edit]);
  const isReplacing = content.plan.outline.length > 0;
  const closeSheet = (): void => setOpenSheet(undefined);

  const panel = (
    <>
      <FigureRow>
        <Figure label="Area" value={formatArea(getPolygonArea(outline), units)} />
        <Figure label="Rooms" value={String(rooms.length)} />
        <Figure label="Doors" value={String(doors.length)} />
      </FigureRow>
      {isComplete ? (
        <Notice message="Scanned lengths can be off. Check one long wall with a tape." />
      ) : (
        <Notice
          tone="warning"
          title="This scan is incomplete"
          message="The outline doesn’t follow the captured walls, shown in blue. Scan what’s missing, or start over."
        />
      )}
      <PanelActions>
        <Button
          label={isReplacing ? 'Replace outline' : 'Use this outline'}
          variant={isComplete ? 'primary' : 'outlined'}
          onPress={() => (isComplete ? onAccept(edit) : setOpenSheet('accept'))}
        />
        <Button
          label="Scan another room"
          variant={isComplete ? 'outlined' : 'primary'}
          onPress={session.startRoom}
        />
      </PanelActions>
    </>
  );

  return (
    <CanvasScreen
      title="Review scan"
      subtitle={isReplacing ? 'Replaces the outline, rooms and doors' : undefined}
      headerActions={
        <IconButton icon="restart" label="Start over" onPress={() => setOpenSheet('reset')} />
      }
      panel={panel}
    >
      <PlanCanvas controller={canvas} bounds={bounds} hasDotGrid>
        <CanvasLayer
          scene={buildPlanScene({ drawing, symbols, units, viewport })}
          viewport={viewport}
        />
        {!isComplete && (
          <CanvasLayer scene={buildScannedWallsScene(walls, viewport)} viewport={viewport} />
        )}
      </PlanCanvas>
      {openSheet === 'accept' && (
        <ConfirmSheet
          title="Use an incomplete scan?"
          message="Parts of this outline are a guess. Measure the walls and correct it before you take readings."
          confirmLabel="Use it anyway"
          onConfirm={() => onAccept(edit)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reset' && (
        <ConfirmSheet
          title="Start over?"
          message="The rooms you scanned will be discarded."
          confirmLabel="Discard and start over"
          isDestructive
          onConfirm={session.resetScan}
          onClose={closeSheet}
        />
      )}
    </CanvasScreen>
  );
}
