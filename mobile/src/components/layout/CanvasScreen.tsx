import type { ReactElement, ReactNode } from 'react';

import { CanvasLayout } from './CanvasLayout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface CanvasScreenProps extends ScreenHeaderProps {
  panel: ReactNode;
  children: ReactNode;
}

/** A canvas with its panel, outside the survey workspace. */
export function CanvasScreen({ panel, children, ...headerProps }: CanvasScreenProps): ReactElement {
  return (
    <CanvasLayout header={<ScreenHeader {...headerProps} />} panel={panel}>
      {children}
    </CanvasLayout>
  );
}
