import type { ReactElement } from 'react';

import { useSaveRecords } from '../../../services/hooks';
import { Notice } from '../../common/Notice';
import type { ReportChoicesProps } from './SectionRows';

export function DraftSurveysNotice({
  content,
  choices,
}: Omit<ReportChoicesProps, 'onChange'>): ReactElement | null {
  const saveRecords = useSaveRecords();
  const drafts = content.surveys
    .map(({ survey }) => survey)
    .filter(({ id, status }) => status === 'draft' && choices.surveyIds.includes(id));
  if (drafts.length === 0) return null;
  return (
    <Notice
      message={
        drafts.length === 1
          ? 'The survey is still a draft.'
          : `${drafts.length} surveys are still drafts.`
      }
      action={{
        label: 'Mark complete',
        onPress: () => saveRecords(drafts.map((survey) => ({ ...survey, status: 'complete' }))),
      }}
    />
  );
}
