import {
  describeCrack,
  describePlanLocation,
  formatCalendarDate,
  formatCrackWidth,
  getItemCenter,
  listCracks,
  listEarlierCrackWidths,
  type PlanItem,
} from '@levelmark/core';
import { Badge, Card, Text } from '@mantine/core';
import { mdiFlashOutline } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { type Column, DataTable } from '../../../components/common/DataTable';
import { EmptyState } from '../../../components/common/EmptyState';
import { ItemSummary } from '../../../components/common/ItemSummary';
import { useSession } from '../../../services/SessionContext';
import { EditOnPlanButton } from '../EditOnPlanButton';
import { useSurveyContext } from '../projectContext';

const NO_BREAK_SPACE = '\u00A0';

/** Lets `text` wrap at its separators only, so that `8' 6 3/4"` stays on one line. */
function preventBreaksInParts(text: string): string {
  return text
    .split(' · ')
    .map((part) => part.replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ');
}

export function CracksTab(): ReactElement {
  const { units } = useSession().company;
  const { content, earlierSurveys } = useSurveyContext();
  const cracks = listCracks(content.planItems);

  if (cracks.length === 0)
    return (
      <Card>
        <EmptyState
          icon={mdiFlashOutline}
          title="No cracks marked"
          description="Draw one on the plan with the Crack tool."
        />
      </Card>
    );

  function describeLocation(crack: PlanItem): string {
    return describePlanLocation(getItemCenter(crack), content);
  }

  function renderEarlierWidths(crack: PlanItem): ReactNode {
    const widths = listEarlierCrackWidths(crack, earlierSurveys);
    if (widths.length === 0) return null;
    return widths.map(({ surveyId, date, widthMm }) => (
      <div key={surveyId}>
        {formatCrackWidth(widthMm, units)} on {formatCalendarDate(date)}
      </div>
    ));
  }

  const columns: Column<PlanItem>[] = [
    {
      header: 'Crack',
      renderCell: (crack) => (
        <ItemSummary
          leading={<Badge color="danger">{crack.label}</Badge>}
          title={preventBreaksInParts(describeCrack(crack, content.plan, units))}
          subtitle={crack.text}
        >
          <Text component="div" hiddenFrom="md" size="xs" c="dimmed">
            {describeLocation(crack)}
            {renderEarlierWidths(crack)}
          </Text>
        </ItemSummary>
      ),
    },
    {
      header: 'Location',
      visibleFrom: 'md',
      widthPx: 200,
      renderCell: describeLocation,
    },
    {
      header: 'Earlier width',
      visibleFrom: 'md',
      widthPx: 240,
      renderCell: (crack) => renderEarlierWidths(crack) ?? '–',
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      align: 'right',
      widthPx: 76,
      renderCell: ({ id, label }) => <EditOnPlanButton recordId={id} subject={`crack ${label}`} />,
    },
  ];

  return (
    <Card p={4}>
      <DataTable label="Cracks" columns={columns} rows={cracks} getRowKey={({ id }) => id} />
    </Card>
  );
}
