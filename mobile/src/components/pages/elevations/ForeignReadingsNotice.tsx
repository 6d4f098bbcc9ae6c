import {
  convertForeignReadings,
  createTombstone,
  findNodePosition,
  type ForeignReadingGroup,
  formatCount,
  formatElevation,
  type PlanNode,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { useUnits } from '../../../services/hooks';
import { ActionSheet, type SheetAction } from '../../common/ActionSheet';
import { Notice } from '../../common/Notice';
import { useWorkspace } from '../workspace/useWorkspace';

interface ForeignReadingsNoticeProps {
  group: ForeignReadingGroup;
  onMeasure: (node: PlanNode) => void;
}

/** Flags readings that another device took against a different reference, and offers to resolve them. */
export function ForeignReadingsNotice({
  group,
  onMeasure,
}: ForeignReadingsNoticeProps): ReactElement {
  const { content, saveEdit } = useWorkspace();
  const units = useUnits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { referenceNodeId, referenceElevationMm, readings } = group;
  const referencePosition = findNodePosition(referenceNodeId, content.plan.outline);
  const title = `${formatCount(readings.length, 'reading')} left out`;

  const actions: SheetAction[] = [];
  if (referenceElevationMm !== undefined) {
    actions.push({
      icon: 'swap-vertical',
      title: 'Convert to this reference',
      subtitle: `Shifts each by ${formatElevation(referenceElevationMm, units)}, the height of the other reference`,
      onPress: () => saveEdit(convertForeignReadings(content, group)),
    });
  } else if (referencePosition) {
    actions.push({
      icon: 'target',
      title: 'Measure the other reference',
      subtitle: 'One reading there lets you convert them all',
      onPress: () => onMeasure({ nodeId: referenceNodeId, ...referencePosition }),
    });
  }
  actions.push({
    icon: 'delete-outline',
    tone: 'danger',
    title: `Delete ${formatCount(readings.length, 'reading')}`,
    onPress: () => saveEdit(readings.map(createTombstone)),
  });

  return (
    <>
      <Notice
        tone="warning"
        title={title}
        message="Measured from a different reference."
        action={{ label: 'Resolve', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <ActionSheet
          title={title}
          subtitle="Another device used a different reference point. Its points show a question mark."
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
