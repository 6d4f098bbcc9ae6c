import { METERS_PER_FOOT } from '@levelmark/core';
import type { Page } from '@playwright/test';

import { tapButton } from './app';

type PositionFt = [number, number];

const LAYOUT_DURATION_MS = 300;
/** The scale at which the canvas transform is the identity, as in the app's canvasTransform.ts. */
const BASE_PX_PER_M = 32;

/** Five walls of the sample house. Close adds the sixth. */
export const SAMPLE_HOUSE_WALLS = [
  ['42', 'right'],
  ['32', 'down'],
  ['12', 'left'],
  ['22', 'down'],
  ['30', 'left'],
] as const;

export async function typeWalls(
  page: Page,
  walls: readonly (readonly [string, string])[],
): Promise<void> {
  await tapButton(page, 'Type lengths');
  for (const [length, direction] of walls) {
    for (const digit of length) await tapButton(page, digit);
    await tapButton(page, `Draw ${direction}`);
  }
}

export async function getPagePosition(
  page: Page,
  [xFt, yFt]: PositionFt,
): Promise<[number, number]> {
  return page
    .getByTestId('canvas-transform')
    .last()
    .evaluate(
      (element, point): [number, number] => {
        const { x, y } = new DOMMatrix(getComputedStyle(element).transform).transformPoint(point);
        const { left = 0, top = 0 } = element.parentElement?.getBoundingClientRect() ?? {};
        return [left + x, top + y];
      },
      { x: xFt * METERS_PER_FOOT * BASE_PX_PER_M, y: yFt * METERS_PER_FOOT * BASE_PX_PER_M },
    );
}

export async function tapPlan(page: Page, position: PositionFt): Promise<void> {
  await page.waitForTimeout(LAYOUT_DURATION_MS);
  await page.mouse.click(...(await getPagePosition(page, position)));
}

/** Drags along `path` and keeps the pointer down. */
export async function startPlanDrag(
  page: Page,
  start: PositionFt,
  ...path: PositionFt[]
): Promise<void> {
  await page.waitForTimeout(LAYOUT_DURATION_MS);
  await page.mouse.move(...(await getPagePosition(page, start)));
  await page.mouse.down();
  for (const position of path)
    await page.mouse.move(...(await getPagePosition(page, position)), { steps: 6 });
}

export async function dragOnPlan(
  page: Page,
  start: PositionFt,
  ...path: PositionFt[]
): Promise<void> {
  await startPlanDrag(page, start, ...path);
  await page.mouse.up();
}
