import { describeComparison, formatCalendarDate, type SurveyComparison } from '@levelmark/core';
import type { ReactElement } from 'react';

import { useUnits } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { DropdownButton } from '../../common/DropdownButton';
import { Notice } from '../../common/Notice';
import { SegmentedControl } from '../../common/SegmentedControl';
import { PanelHeader } from './PanelHeader';
import { TopoSummary } from './TopoSummary';

const VIEW_OPTIONS = [
  { value: 'earlier', label: 'Earlier' },
  { value: 'change', label: 'Change' },
  { value: 'later', label: 'Later' },
] as const;
export type ComparisonView = (typeof VIEW_OPTIONS)[number]['value'];

interface ComparisonPanelProps {
  comparison: SurveyComparison;
  view: ComparisonView;
  onViewChange: (view: ComparisonView) => void;
  onChooseSurvey: () => void;
  onClose: () => void;
}

export function ComparisonPanel({
  comparison,
  view,
  onViewChange,
  onChooseSurvey,
  onClose,
}: ComparisonPanelProps): ReactElement {
  const { warning, note } = describeComparison(comparison, useUnits());
  const topo = comparison[view];
  return (
    <>
      <PanelHeader closeLabel="Close comparison" onClose={onClose}>
        <DropdownButton
          tone="brand"
          label={`Since ${formatCalendarDate(comparison.earlier.content.survey.date)}`}
          onPress={onChooseSurvey}
        />
      </PanelHeader>
      {warning !== undefined && <Notice tone="warning" title={warning} message={note} />}
      <TopoSummary topo={topo ?? comparison.later} />
      {warning === undefined && <AppText variant="caption">{note}</AppText>}
      <SegmentedControl
        options={VIEW_OPTIONS.filter(({ value }) => comparison[value])}
        value={topo ? view : 'later'}
        onChange={onViewChange}
      />
    </>
  );
}
