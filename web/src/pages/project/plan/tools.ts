import type { PlanTool } from '@levelmark/core';
import {
  mdiCameraOutline,
  mdiCursorDefaultOutline,
  mdiDoor,
  mdiFlashOutline,
  mdiNoteTextOutline,
  mdiShapeOutline,
  mdiVectorPolygon,
  mdiVectorSquare,
} from '@mdi/js';

export const TOOLS: { tool: PlanTool; icon: string; hotkey: string }[] = [
  { tool: 'select', icon: mdiCursorDefaultOutline, hotkey: 'V' },
  { tool: 'outline', icon: mdiVectorPolygon, hotkey: 'O' },
  { tool: 'door', icon: mdiDoor, hotkey: 'D' },
  { tool: 'room', icon: mdiVectorSquare, hotkey: 'R' },
  { tool: 'crack', icon: mdiFlashOutline, hotkey: 'C' },
  { tool: 'symbol', icon: mdiShapeOutline, hotkey: 'S' },
  { tool: 'note', icon: mdiNoteTextOutline, hotkey: 'N' },
  { tool: 'photoPin', icon: mdiCameraOutline, hotkey: 'P' },
];

/** The editor's hints and refusals are written for a touch screen. */
export function rewordForMouse(text: string): string {
  return text.replace(/\bTap\b/g, 'Click').replace(/\btap\b/g, 'click');
}
