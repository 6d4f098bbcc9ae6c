import { Card } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import classes from './CanvasLayout.module.css';

interface CanvasLayoutProps {
  panelLabel: string;
  panel: ReactNode;
  children: ReactNode;
}

/** A drawing with its side panel, which moves below the drawing on narrow screens. */
export function CanvasLayout({ panelLabel, panel, children }: CanvasLayoutProps): ReactElement {
  return (
    <div className={classes.layout}>
      <Card p={0}>{children}</Card>
      <Card component="section" aria-label={panelLabel} tabIndex={0} className={classes.panel}>
        {panel}
      </Card>
    </div>
  );
}
