import { PALETTE } from '@levelmark/core';
import type { ReactElement } from 'react';

const ROOM_EDGES =
  'M25 35H75V65H25ZM25 35L-175 -165M75 35L275 -165M25 65L-175 265M75 65L275 265M35 65V43H45V65';

/** A drawing of a room, in place of the camera's image. */
export function BrowserCaptureView(): ReactElement {
  return (
    <svg
      viewBox="0 0 100 100"
      width="100%"
      height="100%"
      aria-hidden
      style={{ position: 'absolute' }}
    >
      <path d={ROOM_EDGES} fill="none" stroke={PALETTE.surface} strokeWidth={0.5} />
    </svg>
  );
}
