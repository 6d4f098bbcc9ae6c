import { describeSelectedSurveys, formatCalendarDate, toggleReportSurvey } from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { Button } from '../../common/Button';
import { ListRow } from '../../common/ListRow';
import { OptionRow } from '../../common/OptionRow';
import { RowGroup } from '../../common/RowGroup';
import { Sheet } from '../../common/Sheet';
import type { ReportChoicesProps } from './SectionRows';

export function SurveysRow({ content, choices, onChange }: ReportChoicesProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <ListRow
        icon="calendar-range"
        {...describeSelectedSurveys(content, choices)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Surveys in this report"
          subtitle="Choose two of one area to show the change."
          onClose={closeSheet}
        >
          <RowGroup>
            {[...content.surveys].reverse().map(({ survey }) => (
              <OptionRow
                key={survey.id}
                role="checkbox"
                title={formatCalendarDate(survey.date)}
                subtitle={
                  survey.status === 'draft' ? `${survey.areaName} · Draft` : survey.areaName
                }
                isSelected={choices.surveyIds.includes(survey.id)}
                onPress={() => onChange(toggleReportSurvey(choices, survey.id))}
              />
            ))}
          </RowGroup>
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
