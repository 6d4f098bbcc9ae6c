import { describeSelectedElement, filterItemsByKind, type SelectedElement } from '@levelmark/core';
import { memo, type ReactElement } from 'react';

import { useCompanyData, useUnits } from '../../../services/hooks';
import { EmptyState } from '../../common/EmptyState';
import type { IconName } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { PanelList } from '../../layout/PanelList';
import { useWorkspace } from '../workspace/useWorkspace';
import type { PlanEditor } from './usePlanEditor';

type MarkupElement = Extract<SelectedElement, { type: 'item' | 'pin' }>;

/** Lists the cracks, pins, notes and rooms in a tablet's panel. It does not render again during a drag. */
export const MarkupList = memo(function MarkupList({
  dispatch,
  setSheetName,
}: Pick<PlanEditor, 'dispatch' | 'setSheetName'>): ReactElement {
  const { plan, planItems, photoPins } = useWorkspace().content;
  const { symbols } = useCompanyData();
  const units = useUnits();

  const renderRow = (element: MarkupElement, icon: IconName): ReactElement => {
    const { id } = element.type === 'item' ? element.item : element.pin;
    const { title, detail } = describeSelectedElement(element, plan, symbols, units);
    const openDetails = (): void => {
      dispatch({ type: 'selectTool', tool: 'select' });
      dispatch({ type: 'select', selection: { type: element.type, id } });
      setSheetName('details');
    };
    return <ListRow key={id} icon={icon} title={title} subtitle={detail} onPress={openDetails} />;
  };
  const renderItemRows = (kind: 'crack' | 'note' | 'room', icon: IconName): ReactElement[] =>
    filterItemsByKind(planItems, kind).map((item) => renderRow({ type: 'item', item }, icon));

  const rows = [
    ...renderItemRows('crack', 'flash-outline'),
    ...photoPins.map((pin) => renderRow({ type: 'pin', pin }, 'camera-outline')),
    ...renderItemRows('note', 'note-text-outline'),
    ...renderItemRows('room', 'floor-plan'),
  ];
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="floor-plan"
        title="Nothing marked yet"
        message="The rooms, cracks, notes and photo pins you add are listed here."
      />
    );
  }
  return <PanelList title="On this plan">{rows}</PanelList>;
});
