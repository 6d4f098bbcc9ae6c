import { describeSelectedElement, filterItemsByKind, type SelectedElement } from '@levelmark/core';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useCompanyData, useUnits } from '../../../services/hooks';
import type { IconName } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { SectionTitle } from '../../common/SectionTitle';
import { useWorkspace } from '../workspace/useWorkspace';
import type { PlanEditor } from './usePlanEditor';

type MarkupElement = Extract<SelectedElement, { type: 'item' | 'pin' }>;

/** Lists the cracks, pins, notes and rooms in a tablet's panel. It does not render again during a drag. */
export const MarkupList = memo(function MarkupList({
  dispatch,
}: Pick<PlanEditor, 'dispatch'>): ReactElement | null {
  const { plan, planItems, photoPins } = useWorkspace().content;
  const { symbols } = useCompanyData();
  const units = useUnits();

  const renderRow = (element: MarkupElement, icon: IconName): ReactElement => {
    const { id } = element.type === 'item' ? element.item : element.pin;
    const { title, detail } = describeSelectedElement(element, plan, symbols, units);
    const selectElement = (): void => {
      dispatch({ type: 'selectTool', tool: 'select' });
      dispatch({ type: 'select', selection: { type: element.type, id } });
    };
    return <ListRow key={id} icon={icon} title={title} subtitle={detail} onPress={selectElement} />;
  };
  const renderItemRows = (kind: 'crack' | 'note' | 'room', icon: IconName): ReactElement[] =>
    filterItemsByKind(planItems, kind).map((item) => renderRow({ type: 'item', item }, icon));

  const rows = [
    ...renderItemRows('crack', 'flash-outline'),
    ...photoPins.map((pin) => renderRow({ type: 'pin', pin }, 'camera-outline')),
    ...renderItemRows('note', 'note-text-outline'),
    ...renderItemRows('room', 'floor-plan'),
  ];
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle>On this plan</SectionTitle>
      <ScrollView nestedScrollEnabled style={styles.list}>
        {rows}
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  // A height of 0 makes the list scroll by itself, so the tools above it stay in view.
  list: { height: 0, flexGrow: 1 },
});
