import { PALETTE } from '@levelmark/core';
import sharp from 'sharp';

// A house on a slab with three piers.
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="288" height="288" viewBox="0 0 48 48">
  <path fill="${PALETTE.brand}" d="M24 2 42 16v17H29V22H19v11H6V16zM2 35h44v4H2z"/>
  <path fill="${PALETTE.selection}" d="M7 41h6l-3 6zM21 41h6l-3 6zM35 41h6l-3 6z"/>
</svg>`;

export function drawSeedLogo(): Promise<Buffer> {
  return sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
}
