import { type Survey, SURVEY_STATUS_LABELS } from '@levelmark/core';
import type { ReactElement } from 'react';

import { Chip } from '../../common/Chip';

export function SurveyStatusChip({ status }: Pick<Survey, 'status'>): ReactElement {
  return (
    <Chip label={SURVEY_STATUS_LABELS[status]} tone={status === 'complete' ? 'success' : 'brand'} />
  );
}
