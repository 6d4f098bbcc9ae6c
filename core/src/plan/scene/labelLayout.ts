import type { Point } from '../../records/fields';
import {
  BACKING_PADDING_PX,
  createLabel,
  estimateTextWidthPx,
  type LabelOptions,
  LINE_HEIGHT_EM,
} from '../../scene/labels';
import { createBoxShape, createObstacleIndex, type Shape } from '../../scene/obstacles';
import type { GroupPrimitive } from '../../scene/primitives';
import type { Size } from '../../scene/viewport';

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

export function createCenteredShape({ x, y }: Point, { widthPx, heightPx }: Size): Shape {
  return createBoxShape({
    minX: x - widthPx / 2,
    minY: y - heightPx / 2,
    maxX: x + widthPx / 2,
    maxY: y + heightPx / 2,
  });
}

export function estimateLinesSize(lines: readonly string[], fontSize: number): Size {
  return {
    widthPx:
      Math.max(0, ...lines.map((line) => estimateTextWidthPx(line, fontSize))) +
      2 * BACKING_PADDING_PX,
    heightPx: lines.length * fontSize * LINE_HEIGHT_EM,
  };
}

/** Breaks `text` between words. A word longer than `maxWidthPx` keeps a line of its own. */
export function wrapLabelText(text: string, fontSize: number, maxWidthPx: number): string[] {
  const lines: string[] = [];
  for (const word of text.match(/\S+/g) ?? []) {
    const lastLine = lines.at(-1);
    if (lastLine && estimateLinesSize([`${lastLine} ${word}`], fontSize).widthPx <= maxWidthPx) {
      lines[lines.length - 1] = `${lastLine} ${word}`;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

/** Lists the centres at which a box of `size` lies on each side and corner of `anchor`. */
export function listCentersAround(anchor: Point, size: Size, gapPx: number): Point[] {
  const offsetXPx = size.widthPx / 2 + gapPx;
  const cornerXPx = size.widthPx / 2 - gapPx;
  const offsetYPx = size.heightPx / 2 + gapPx;
  return [
    { x: anchor.x, y: anchor.y + offsetYPx },
    { x: anchor.x, y: anchor.y - offsetYPx },
    { x: anchor.x + offsetXPx, y: anchor.y },
    { x: anchor.x - offsetXPx, y: anchor.y },
    { x: anchor.x + cornerXPx, y: anchor.y + offsetYPx },
    { x: anchor.x - cornerXPx, y: anchor.y + offsetYPx },
    { x: anchor.x + cornerXPx, y: anchor.y - offsetYPx },
    { x: anchor.x - cornerXPx, y: anchor.y - offsetYPx },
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

/**
 * Draws each of `labels`, in order of priority, at its first free position, or leaves it out.
 * A label covers one of `lines` only when all its free positions do.
 */
export function layOutLabels(
  labels: readonly ItemLabel[],
  obstacles: readonly Shape[] = [],
  lines: readonly Shape[] = [],
): GroupPrimitive[] {
  const obstacleIndex = createObstacleIndex(obstacles);
  const lineIndex = createObstacleIndex(lines);

  function findCenter(centers: readonly Point[], size: Size): Point | undefined {
    let centerOnLine: Point | undefined;
    for (const center of centers) {
      const shape = createCenteredShape(center, size);
      if (!obstacleIndex.isFree(shape)) continue;
      if (lineIndex.isFree(shape)) return center;
      centerOnLine ??= center;
    }
    return centerOnLine;
  }

  return labels.flatMap((label) => {
    const size = estimateLinesSize(label.lines, label.style.fontSize);
    const center = findCenter(label.centers, size);
    if (!center) return [];
    obstacleIndex.addShape(createCenteredShape(center, size));
    return [buildLabelGroup(label, center)];
  });
}
