import { sum } from 'es-toolkit';

import { PALETTE } from '../../theme/palette';

/** The relative luminance that has a contrast of 4.5:1 with white (WCAG 2). */
const MAX_LUMINANCE = 1.05 / 4.5 - 0.05;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];
const DARKENING_FACTOR = 0.95;

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => Number.parseInt(hexColor.slice(index, index + 2), 16));
}

function isLightColor(channels: readonly number[]): boolean {
  const weightedChannels = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .map((value, index) => value * (CHANNEL_WEIGHTS[index] ?? 0));
  return sum(weightedChannels) > MAX_LUMINANCE;
}

/** Darkens `hexColor` (`#rrggbb`) until text in it is readable on white. */
export function getReadableColor(hexColor: string): string {
  let channels = parseChannels(hexColor);
  while (isLightColor(channels)) {
    channels = channels.map((channel) => Math.floor(channel * DARKENING_FACTOR));
  }
  return `rgb(${channels.join(',')})`;
}

export function getTextColorOn(hexColor: string): string {
  return isLightColor(parseChannels(hexColor)) ? PALETTE.text : PALETTE.surface;
}
