import { hasSeriesReadings } from '@levelmark/core';
import type { ReactElement } from 'react';

import { SurveyContentLoader } from '../components/layout/SurveyContentLoader';
import { ScanPage } from '../components/pages/scan/ScanPage';
import type { ScreenProps } from '../navigation/types';

export function ScanScreen({ route }: ScreenProps<'Scan'>): ReactElement {
  return (
    <SurveyContentLoader {...route.params} title="Scan">
      {(content, { surveys }) => (
        <ScanPage content={content} isDrawingLocked={hasSeriesReadings(surveys, content.survey)} />
      )}
    </SurveyContentLoader>
  );
}
