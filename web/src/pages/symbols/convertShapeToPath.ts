function buildEllipsePath(cx: number, cy: number, rx: number, ry: number): string {
  return `M${cx - rx} ${cy}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;
}

function buildRectPath(rect: SVGRectElement): string {
  const { x, y, width, height } = rect.getBBox();
  // A rectangle that gives only one radius uses it for both axes.
  const rx = Math.min(rect.rx.baseVal.value || rect.ry.baseVal.value, width / 2);
  const ry = Math.min(rect.ry.baseVal.value || rect.rx.baseVal.value, height / 2);
  const arc = `a${rx} ${ry} 0 0 1`;
  return [
    `M${x + rx} ${y}H${x + width - rx}${arc} ${rx} ${ry}`,
    `V${y + height - ry}${arc} ${-rx} ${ry}`,
    `H${x + rx}${arc} ${-rx} ${-ry}`,
    `V${y + ry}${arc} ${rx} ${-ry}Z`,
  ].join('');
}

// `instanceof` fails for an element of another frame.
function isRect(shape: SVGGraphicsElement): shape is SVGRectElement {
  return shape.tagName === 'rect';
}

/** Returns the path data of a rendered SVG shape, in the shape's own coordinates. */
export function convertShapeToPath(shape: SVGGraphicsElement): string {
  if (isRect(shape)) return buildRectPath(shape);
  if (shape.matches('circle, ellipse')) {
    const { x, y, width, height } = shape.getBBox();
    return buildEllipsePath(x + width / 2, y + height / 2, width / 2, height / 2);
  }
  if (shape.matches('polygon, polyline')) return `M${shape.getAttribute('points') ?? ''}Z`;
  return shape.getAttribute('d') ?? '';
}
