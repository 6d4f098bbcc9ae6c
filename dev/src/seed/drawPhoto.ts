import { memoize, range } from 'es-toolkit';
import sharp from 'sharp';

import { PHOTO_SIZE } from './buildHouse';
import type { PhotoSubject } from './houseDefinition';

const BRICK_COLORS = ['#9c4f38', '#a85a3f', '#8d4533', '#b0674a', '#96503d', '#a3543a', '#87483a'];
const BRICK_WIDTH = 60;
const BRICK_HEIGHT = 22;

const DEFINITIONS = `<defs>
  <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="0.7" numOctaves="2"/><feColorMatrix type="saturate" values="0"/></filter>
  <radialGradient id="light" cx="0.4" cy="0.3" r="0.9"><stop offset="0.2" stop-color="#fff" stop-opacity="0.08"/><stop offset="1" stop-opacity="0.35"/></radialGradient>
</defs>`;

function drawRectangle(x: number, y: number, width: number, height: number, fill: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

function drawLine(pathData: string, width: number, color = '#2a211c'): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="round"/>`;
}

function drawBrickWall(): string {
  const bricks = range(14).flatMap((row) =>
    range(8).map((column) => {
      const color =
        BRICK_COLORS[(row * row + column * 3 + row * column) % BRICK_COLORS.length] ?? '';
      return drawRectangle(
        (column - (row % 2) / 2) * BRICK_WIDTH + 2,
        row * BRICK_HEIGHT + 2,
        BRICK_WIDTH - 4,
        BRICK_HEIGHT - 4,
        color,
      );
    }),
  );
  return drawRectangle(0, 0, 400, 300, '#cfc6b8') + bricks.join('');
}

/** The shapes of each subject, in a 400 by 300 view box. */
const SHAPES_BY_SUBJECT: Record<PhotoSubject, string[]> = {
  brickCrack: [
    drawBrickWall(),
    drawLine(
      'M330 22l1 11-2 11-14 1-15-1 1 12-1 10-16-1-14 2-1 10 1 11-17 1-13-1 1 13-1 9-15 1-15-1',
      5,
    ),
    drawLine('M210 110l-1 12 1 10-16 1-14-1 1 11-1 11-14-1-16 1 1 12-1 10-30 1v21l-30 1v21', 2.5),
    drawRectangle(0, 264, 400, 36, '#a6a39c'),
  ],
  drywallCrack: [
    drawRectangle(0, 0, 400, 300, '#ddd5c6'),
    drawRectangle(0, 150, 172, 150, '#b9b1a3'),
    drawRectangle(0, 148, 168, 152, '#f7f6f2'),
    drawRectangle(0, 170, 146, 130, '#a9c9e0'),
    drawLine('M62 170v130M0 244h146', 6, '#f7f6f2'),
    drawLine('M168 148l14-9 5-12 17-7 9-14 16-5 8-15 19-8', 2.4, '#4b4238'),
    drawLine('M256 78l7-14 18-7 10-15 21-9 9-14M229 101l16 3 13-5', 1, '#4b4238'),
  ],
  slabCrack: [
    drawRectangle(0, 0, 400, 300, '#a9a7a1'),
    drawRectangle(0, 0, 400, 38, '#ddd5c6'),
    drawRectangle(0, 38, 400, 20, '#f4f2ec'),
    drawLine('M120 58l9 19 17 9 5 22 21 13 7 20 24 10 8 24 19 11 6 23 23 14 11 25 20 17 8 35', 3.5),
    drawLine('M179 141l-16 14-5 19-17 12M236 209l22-6 18 5', 1.2),
    drawRectangle(130, 160, 170, 17, '#f2c62c'),
    ...range(28).map((index) =>
      drawLine(`M${134 + index * 6} 160v${index % 4 === 0 ? 10 : 5}`, 0.7),
    ),
  ],
  downspout: [
    drawBrickWall(),
    drawRectangle(0, 176, 400, 30, '#a6a39c'),
    drawRectangle(0, 204, 400, 96, '#5d4a37'),
    '<path d="M0 262q70-24 120 6t130 14 150-30v48H0z" fill="#5f7a3d"/>',
    '<ellipse cx="232" cy="234" rx="86" ry="20" fill="#45372a"/><ellipse cx="230" cy="233" rx="66" ry="13" fill="#8599a5"/>',
    drawLine('M174 0v180l34 34', 27, '#4a352d'),
    drawLine('M170 0v178l34 34', 24, '#eeede8'),
    drawLine('M166 0v180l34 34M174 0v176l34 34', 1, '#c4c2bb'),
  ],
};

/** Draws a JPEG that stands for a job photo. Memoized, since a test process seeds many databases. */
export const drawPhoto = memoize((subject: PhotoSubject): Promise<Buffer> => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIZE.widthPx}" height="${PHOTO_SIZE.heightPx}" viewBox="0 0 400 300">
    ${DEFINITIONS}${SHAPES_BY_SUBJECT[subject].join('')}
    <rect width="400" height="300" filter="url(#grain)" opacity="0.3"/>
    ${drawRectangle(0, 0, 400, 300, 'url(#light)')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
});
