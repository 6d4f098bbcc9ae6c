import type { PlanItem } from '../../records/planItem';
import type { LabelOptions } from '../../scene/labels';
import type { Scene } from '../../scene/primitives';
import { convertToScreen, type Viewport } from '../../scene/viewport';
import { PALETTE } from '../../theme/palette';
import { filterItemsByKind, getItemPosition } from '../drawing';
import { estimateLinesSize, type ItemLabel, listCentersAround, wrapLabelText } from './labelLayout';
import { buildTranslation, MARKER_RADIUS_PX } from './markersScene';

const MAX_LINE_WIDTH_PX = 130;
const MAX_EXCERPT_LENGTH = 48;
const LABEL_STYLE: LabelOptions = {
  fontSize: 11,
  fill: PALETTE.warning,
  backingColor: PALETTE.surface,
};

const NOTE_ICON: Scene = [
  {
    type: 'path',
    d: 'M-8-8H8V3L3 8H-8Z',
    fill: PALETTE.warningFill,
    stroke: PALETTE.warning,
    strokeWidth: 1.25,
    strokeLinejoin: 'round',
  },
  { type: 'path', d: 'M-4-3H4M-4 1H1', stroke: PALETTE.warning, strokeWidth: 1.25 },
];

function getExcerpt(text: string): string {
  const codePoints = Array.from(text.trim());
  if (codePoints.length <= MAX_EXCERPT_LENGTH) return text;
  return `${codePoints.slice(0, MAX_EXCERPT_LENGTH).join('').trimEnd()}…`;
}

export function buildNoteIconsScene(planItems: readonly PlanItem[], viewport: Viewport): Scene {
  return filterItemsByKind(planItems, 'note').map((note) => ({
    type: 'group',
    id: note.id,
    transform: buildTranslation(convertToScreen(getItemPosition(note), viewport)),
    children: NOTE_ICON,
  }));
}

export function listNoteLabels(planItems: readonly PlanItem[], viewport: Viewport): ItemLabel[] {
  return filterItemsByKind(planItems, 'note').map((note) => {
    const lines = wrapLabelText(
      getExcerpt(note.text ?? ''),
      LABEL_STYLE.fontSize,
      MAX_LINE_WIDTH_PX,
    );
    const anchor = convertToScreen(getItemPosition(note), viewport);
    const size = estimateLinesSize(lines, LABEL_STYLE.fontSize);
    const centers = listCentersAround(anchor, size, MARKER_RADIUS_PX + 1);
    return { itemId: note.id, lines, centers, style: LABEL_STYLE };
  });
}
