import { areBoundsOverlapping, type Bounds } from '../../geometry/bounds';
import type { Point } from '../../records/fields';
import { createLabel, estimateTextWidthPx, type LabelOptions } from '../../scene/labels';
import type { GroupPrimitive } from '../../scene/primitives';
import type { Size } from '../../scene/viewport';

const LINE_HEIGHT_EM = 1.2;

/** The text of one plan item, with the screen positions at which it may be centred, best first. */
export interface ItemLabel {
  itemId: string;
  lines: readonly string[];
  centers: readonly Point[];
  style: LabelOptions;
}

export function getLabelGroupId(itemId: string): string {
  return `${itemId}_label`;
}

function getCenteredBounds({ x, y }: Point, { widthPx, heightPx }: Size): Bounds {
  return {
    minX: x - widthPx / 2,
    minY: y - heightPx / 2,
    maxX: x + widthPx / 2,
    maxY: y + heightPx / 2,
  };
}

export function estimateLinesSize(lines: readonly string[], fontSize: number): Size {
  return {
    widthPx: Math.max(0, ...lines.map((line) => estimateTextWidthPx(line, fontSize))),
    heightPx: lines.length * fontSize * LINE_HEIGHT_EM,
  };
}

/** Breaks `text` between words. A word longer than `maxWidthPx` keeps a line of its own. */
export function wrapLabelText(text: string, fontSize: number, maxWidthPx: number): string[] {
  const lines: string[] = [];
  for (const word of text.match(/\S+/g) ?? []) {
    const lastLine = lines.at(-1);
    if (lastLine && estimateTextWidthPx(`${lastLine} ${word}`, fontSize) <= maxWidthPx) {
      lines[lines.length - 1] = `${lastLine} ${word}`;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

/** Lists the centres at which a box of `size` lies below, above, right and left of `anchor`. */
export function listCentersAround(anchor: Point, size: Size, gapPx: number): Point[] {
  const offsetXPx = size.widthPx / 2 + gapPx;
  const offsetYPx = size.heightPx / 2 + gapPx;
  return [
    { x: anchor.x, y: anchor.y + offsetYPx },
    { x: anchor.x, y: anchor.y - offsetYPx },
    { x: anchor.x + offsetXPx, y: anchor.y },
    { x: anchor.x - offsetXPx, y: anchor.y },
  ];
}

function buildLabelGroup({ itemId, lines, style }: ItemLabel, center: Point): GroupPrimitive {
  const lineHeightPx = style.fontSize * LINE_HEIGHT_EM;
  const firstLineY = center.y - ((lines.length - 1) * lineHeightPx) / 2;
  return {
    type: 'group',
    id: getLabelGroupId(itemId),
    children: lines.flatMap((line, index) =>
      createLabel(line, { x: center.x, y: firstLineY + index * lineHeightPx }, style),
    ),
  };
}

/** Draws each of `labels`, in order of priority, at its first free position, or leaves it out. */
export function layOutLabels(
  labels: readonly ItemLabel[],
  obstacles: readonly Bounds[] = [],
): GroupPrimitive[] {
  const occupiedBounds = [...obstacles];
  return labels.flatMap((label) => {
    const size = estimateLinesSize(label.lines, label.style.fontSize);
    const center = label.centers.find((candidate) => {
      const bounds = getCenteredBounds(candidate, size);
      return !occupiedBounds.some((other) => areBoundsOverlapping(bounds, other));
    });
    if (!center) return [];
    occupiedBounds.push(getCenteredBounds(center, size));
    return [buildLabelGroup(label, center)];
  });
}
