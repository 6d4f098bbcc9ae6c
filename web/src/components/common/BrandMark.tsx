import type { ReactElement } from 'react';

export function BrandMark({ sizePx }: { sizePx: number }): ReactElement {
  return <img src="/favicon.svg" width={sizePx} height={sizePx} alt="" />;
}
