import type { PlanSymbol } from '../records/company';

// A symbol is filled with the even-odd rule, so a shape inside another shape is a hole.

function drawCircle(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function drawRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function drawDrop(tipX: number, tipY: number): string {
  return `M${tipX} ${tipY}c2 2.8 3.2 4.5 3.2 6a3.2 3.2 0 0 1-6.4 0c0-1.5 1.2-3.2 3.2-6z`;
}

function drawWave(y: number): string {
  return `M2 ${y}q2.5-3 5 0t5 0 5 0 5 0v2.6q-2.5 3-5 0t-5 0-5 0-5 0z`;
}

const RING = drawCircle(12, 12, 10) + drawCircle(12, 12, 8);
const FRAME = drawRectangle(2, 2, 20, 20) + drawRectangle(4, 4, 16, 16);

const SHAPES_BY_NAME: Record<string, string[]> = {
  'Proposed pier': [RING, 'M11 7h2v4h4v2h-4v4h-2v-4H7v-2h4z'],
  'Existing pier': [RING, drawCircle(12, 12, 5.5)],
  'Helical pier': [
    'M8 1h8v2h-3v5.2l6-1.7v2.2l-6 1.7v4.8l6-1.7v2.2l-6 1.7V21l-1 2-1-2v-3l-6 1.7v-2.2l6-1.7V11l-6 1.7v-2.2l6-1.7V3H8z',
  ],
  'Push pier': [FRAME, 'M10.5 6h3v6H17l-5 6-5-6h3.5z'],
  'Wall anchor': ['M1 4h3.5v6.8H19V7h4v10h-4v-3.8H4.5V20H1z'],
  'Wall brace': ['M4 2h16v3.5h-6.2v13H20V22H4v-3.5h6.2v-13H4z'],
  'Carbon fiber strap': [
    drawRectangle(7, 1, 10, 22),
    'M9 7l6-4v2.5l-6 4zM9 12.7l6-4v2.5l-6 4zM9 18.4l6-4v2.5l-6 4z',
  ],
  'Support jack': [
    'M5 2h14v2.5h-5.8V8H16v2h-1.8l4.3 9.5H21V22H3v-2.5h2.5L9.8 10H8V8h2.8V4.5H5z',
    'M12 11l-3.8 8.5h7.6z',
  ],
  'Foam injection': [
    'M10.5 1h3v6H17l-5 6-5-6h3.5z',
    drawRectangle(1, 12, 8, 2.5),
    drawRectangle(15, 12, 8, 2.5),
    drawCircle(5, 19, 2.5),
    drawCircle(12, 19, 3.5),
    drawCircle(19, 19, 2.5),
  ],
  'Sump pump': ['M3 6h2v14h14V6h2v16H3z', 'M12 1l5 6h-3.7v6H16v5.5H8V13h2.7V7H7z'],
  Drain: [
    drawCircle(12, 12, 10),
    drawRectangle(7, 6.5, 10, 2),
    drawRectangle(5, 11, 14, 2),
    drawRectangle(7, 15.5, 10, 2),
  ],
  Downspout: ['M1 1h13v3.5h-4v6l5 3-2.4 4L5 13V4.5H1z', drawDrop(19, 13.5)],
  Tree: [
    'M10.7 23v-6H7a4.6 4.6 0 0 1-.8-9.1 5.9 5.9 0 1 1 11.6 0A4.6 4.6 0 0 1 17 17h-3.7v6z',
    'M7.2 15h9.6a2.6 2.6 0 0 0-1.6-4.9l-.2-.7a3.9 3.9 0 1 0-6 0l-.2.7A2.6 2.6 0 0 0 7.2 15z',
  ],
  Shrub: [
    'M5 20a4.2 4.2 0 0 1 .4-8.4 3.3 3.3 0 0 1 3.1-4 3.6 3.6 0 0 1 7 0 3.3 3.3 0 0 1 3.1 4A4.2 4.2 0 0 1 19 20z',
  ],
  'A/C unit': [
    FRAME,
    'M12 12V5.5a3.25 3.25 0 0 1 0 6.5zM12 12h6.5a3.25 3.25 0 0 1-6.5 0z',
    'M12 12v6.5a3.25 3.25 0 0 1 0-6.5zM12 12H5.5a3.25 3.25 0 0 1 6.5 0z',
  ],
  Chimney: [
    drawRectangle(3, 2, 18, 4),
    drawRectangle(5, 7.5, 6.25, 4),
    drawRectangle(12.75, 7.5, 6.25, 4),
    drawRectangle(5, 13, 2.5, 4),
    drawRectangle(9, 13, 6, 4),
    drawRectangle(16.5, 13, 2.5, 4),
    drawRectangle(5, 18.5, 6.25, 4),
    drawRectangle(12.75, 18.5, 6.25, 4),
  ],
  Ponding: [drawWave(4.7), drawWave(10.7), drawWave(16.7)],
  Slope: ['M8 10.5h7V6l8 6-8 6v-4.5H8z', drawRectangle(1, 5, 2, 14), drawRectangle(4.5, 8, 2, 8)],
  'Plumbing leak': [
    'M1 2h3v1.5h8l-2 3 1 3H4V11H1zM23 2v9h-3V9.5h-7l-1-3 2-3h6V2z',
    drawDrop(12, 13),
  ],
  'Sticking door': [
    'M4 1h16v20h3v2H1v-2h3z',
    drawRectangle(6, 3, 12, 18),
    drawRectangle(10.75, 6, 2.5, 8),
    drawCircle(12, 17, 1.5),
  ],
  Window: [FRAME, 'M11 4h2v7h7v2h-7v7h-2v-7H4v-2h7z'],
  Stairs: ['M2 22v-5h5v-5h5V7h5V2h5v20z'],
};

/** The symbols with which every new company starts. */
export const STARTER_SYMBOLS: readonly Pick<PlanSymbol, 'name' | 'svgPath'>[] = Object.entries(
  SHAPES_BY_NAME,
).map(([name, shapes]) => ({ name, svgPath: shapes.join('') }));
