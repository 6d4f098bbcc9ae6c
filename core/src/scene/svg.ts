import { escape, kebabCase } from 'es-toolkit';

import { type GroupPrimitive, type Primitive, roundPixel, type Scene } from './primitives';
import type { Size } from './viewport';

const FONT_FAMILY = 'Roboto, Helvetica, Arial, sans-serif';

function renderAttributes(attributes: Record<string, string | number | undefined>): string {
  return Object.entries(attributes)
    .map(([name, value]) => {
      if (value === undefined) return '';
      return ` ${kebabCase(name)}="${typeof value === 'number' ? roundPixel(value) : escape(value)}"`;
    })
    .join('');
}

function renderGroup(group: GroupPrimitive, elementId: string): string {
  const { children, clipPathData, opacity, transform } = group;
  const content = renderPrimitives(children, elementId);
  if (clipPathData === undefined) {
    return `<g${renderAttributes({ opacity, transform })}>${content}</g>`;
  }
  const clipShape = `<path${renderAttributes({ d: clipPathData, clipRule: 'evenodd' })}/>`;
  const attributes = renderAttributes({ opacity, transform, clipPath: `url(#${elementId})` });
  return `<clipPath${renderAttributes({ id: elementId })}>${clipShape}</clipPath><g${attributes}>${content}</g>`;
}

function renderPrimitive(primitive: Primitive, elementId: string): string {
  if (primitive.type === 'group') return renderGroup(primitive, elementId);
  if (primitive.type === 'text') {
    const { type, text, ...attributes } = primitive;
    return `<${type}${renderAttributes(attributes)}>${escape(text)}</${type}>`;
  }
  const { type, ...attributes } = primitive;
  return `<${type}${renderAttributes(attributes)}/>`;
}

function renderPrimitives(scene: Scene, parentId: string): string {
  return scene
    .map((primitive, index) => renderPrimitive(primitive, `${parentId}-${index}`))
    .join('');
}

/** Renders `scene` as an `<svg>` element. `idPrefix` must be unique within the document. */
export function renderSceneToSvg(scene: Scene, size: Size, idPrefix: string): string {
  const { widthPx: width, heightPx: height } = size;
  const attributes = renderAttributes({ width, height, fill: 'none', fontFamily: FONT_FAMILY });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"${attributes}>${renderPrimitives(scene, idPrefix)}</svg>`;
}
