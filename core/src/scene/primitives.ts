import type { Point } from '../records/fields';

/** The attributes are named as in React's SVG elements, so that a renderer passes them on unchanged. */
interface Paint {
  /** Unlike in SVG, a shape without `fill` is not filled. */
  fill?: string;
  /** Unlike `opacity`, it needs no offscreen layer. */
  fillOpacity?: number;
  fillRule?: 'evenodd';
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  strokeLinecap?: 'butt' | 'round' | 'square';
  strokeLinejoin?: 'miter' | 'round';
  opacity?: number;
  transform?: string;
}

export interface PathPrimitive extends Paint {
  type: 'path';
  d: string;
}

export interface CirclePrimitive extends Paint {
  type: 'circle';
  cx: number;
  cy: number;
  r: number;
}

export interface RectPrimitive extends Paint {
  type: 'rect';
  x: number;
  y: number;
  width: number;
  height: number;
  rx?: number;
}

/** One line of text. `y` is its baseline; `createLabel` centres text on a position. */
export interface TextPrimitive extends Paint {
  type: 'text';
  text: string;
  x: number;
  y: number;
  fontSize: number;
  fontWeight: 400 | 500 | 700;
  textAnchor: 'start' | 'middle' | 'end';
}

export interface ImagePrimitive extends Pick<Paint, 'opacity' | 'transform'> {
  type: 'image';
  href: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface GroupPrimitive extends Pick<Paint, 'opacity' | 'transform'> {
  type: 'group';
  /** Identifies the group among its siblings, so that a renderer can skip it while it is unchanged. */
  id?: string;
  /** Path data to which the children are clipped, with the even-odd rule. */
  clipPathData?: string;
  children: Scene;
}

export type Primitive =
  PathPrimitive | CirclePrimitive | RectPrimitive | TextPrimitive | ImagePrimitive | GroupPrimitive;

/** Drawing primitives in the pixels of a viewport, from back to front. */
export type Scene = readonly Primitive[];

export function roundPixel(valuePx: number): number {
  return Math.round(valuePx * 100) / 100;
}

export function buildPolylinePath(screenPoints: readonly Point[]): string {
  return screenPoints
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${roundPixel(x)} ${roundPixel(y)}`)
    .join('');
}

export function buildPolygonPath(screenPoints: readonly Point[]): string {
  return screenPoints.length === 0 ? '' : `${buildPolylinePath(screenPoints)}Z`;
}
