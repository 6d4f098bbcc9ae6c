import { luminance } from '@mantine/core';
import { dropWhile } from 'es-toolkit';
import svgpath from 'svgpath';

import { convertShapeToPath } from './convertShapeToPath';
import { fitSymbolPath, type SymbolPathResult } from './fitSymbolPath';

const SHAPE_SELECTOR = 'path, rect, circle, ellipse, polygon, polyline, line';
const UNSUPPORTED_SELECTOR = 'text, image, use, foreignObject';
const TEMPLATE_SELECTOR = 'defs, clipPath, mask, marker, pattern, symbol';
const MIN_BACKGROUND_LUMINANCE = 0.9;

function listDrawnElements(svg: Element, selector: string): SVGGraphicsElement[] {
  return [...svg.querySelectorAll<SVGGraphicsElement>(selector)].filter(
    (element) =>
      !element.closest(TEMPLATE_SELECTOR) &&
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
  );
}

function isFilled(shape: Element): boolean {
  const { fill, fillOpacity } = getComputedStyle(shape);
  return shape.tagName !== 'line' && fill !== 'none' && Number(fillOpacity) > 0;
}

function isLine(shape: Element): boolean {
  return !isFilled(shape) && getComputedStyle(shape).stroke !== 'none';
}

function isBackgroundColored(shape: Element): boolean {
  return luminance(getComputedStyle(shape).fill) >= MIN_BACKGROUND_LUMINANCE;
}

function getTransformedPath(shape: SVGGraphicsElement): string {
  const { a, b, c, d, e, f } = shape.getScreenCTM() ?? new DOMMatrix();
  return svgpath(convertShapeToPath(shape)).abs().matrix([a, b, c, d, e, f]).toString();
}

function mergeShapes(svg: Element): SymbolPathResult {
  const shapes = listDrawnElements(svg, SHAPE_SELECTOR);
  if (shapes.some(isLine) || listDrawnElements(svg, UNSUPPORTED_SELECTOR).length > 0) {
    return {
      error:
        'A symbol can hold only filled shapes. In your drawing program, convert lines, text and linked copies to outlines, then save it again.',
    };
  }
  // Under the even-odd rule a white shape on top cuts a hole, but a white background would invert.
  const foregroundShapes = dropWhile(shapes.filter(isFilled), isBackgroundColored);
  if (foregroundShapes.length === 0) return { error: 'This drawing has no dark or colored shape.' };
  return fitSymbolPath(foregroundShapes.map(getTransformedPath).join(''));
}

/** Reduces path data, or the markup of an SVG file, to one path in the symbol box. */
export function parseSymbolSource(source: string): SymbolPathResult {
  if (!source.includes('<')) return fitSymbolPath(source.replace(/^\s*d\s*=|["']/g, '').trim());

  // The browser resolves styles and transforms, in a frame that runs no script.
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin');
  document.body.append(frame);
  try {
    const markup = source.includes('<svg') ? source : `<svg>${source}</svg>`;
    const svg = new DOMParser().parseFromString(markup, 'text/html').querySelector('svg');
    if (!svg) return { error: 'This is not an SVG drawing.' };
    frame.contentDocument?.body.append(svg);
    return mergeShapes(svg);
  } finally {
    frame.remove();
  }
}
