import type { ReactElement } from 'react';

interface IconProps {
  /** Path data in a 24 × 24 box, such as an export of `@mdi/js`. */
  path: string;
  sizePx?: number;
}

export function Icon({ path, sizePx = 20 }: IconProps): ReactElement {
  return (
    <svg
      viewBox="0 0 24 24"
      width={sizePx}
      height={sizePx}
      style={{ display: 'block', flexShrink: 0 }}
      aria-hidden
    >
      <path d={path} fill="currentColor" />
    </svg>
  );
}
