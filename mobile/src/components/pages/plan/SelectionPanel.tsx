import {
  describeSelectedElement,
  flipDoorSwing,
  type PlanItem,
  rotateSymbol,
  type SelectedElement,
} from '@levelmark/core';
import type { ReactElement } from 'react';

import { useCompanyData, useUnits } from '../../../services/hooks';
import { useWorkspace } from '../workspace/useWorkspace';
import { ActionPanel } from './ActionPanel';
import type { ToolButtonProps } from './ToolButton';
import type { PlanEditor } from './usePlanEditor';

export function SelectionPanel({
  editor: { dispatch, setSheetName },
  element,
}: {
  editor: PlanEditor;
  element: SelectedElement;
}): ReactElement {
  const { content, saveEdit } = useWorkspace();
  const { symbols } = useCompanyData();
  const units = useUnits();

  const openDetails = (): void => setSheetName('details');
  const deleteAction: ToolButtonProps = {
    icon: 'trash-can-outline',
    label: 'Delete',
    variant: 'danger',
    onPress: () => dispatch({ type: 'deleteSelection' }),
  };
  const redrawAction: ToolButtonProps = {
    icon: 'restart',
    label: 'Redraw all',
    onPress: () => setSheetName('redraw'),
  };

  const listItemActions = (item: PlanItem): ToolButtonProps[] => {
    switch (item.kind) {
      case 'door':
        return [
          {
            icon: 'flip-horizontal',
            label: 'Flip swing',
            onPress: () => saveEdit([flipDoorSwing(item)]),
          },
          ...(content.plan.isScaled
            ? [{ icon: 'arrow-expand-horizontal', label: 'Width', onPress: openDetails } as const]
            : []),
        ];
      case 'crack':
        return [{ icon: 'pencil-outline', label: 'Details', onPress: openDetails }];
      case 'symbol':
        return [
          { icon: 'rotate-right', label: 'Rotate', onPress: () => saveEdit([rotateSymbol(item)]) },
          { icon: 'swap-horizontal', label: 'Replace', onPress: openDetails },
        ];
      case 'room':
      case 'note':
        return [{ icon: 'pencil-outline', label: 'Edit', onPress: openDetails }];
    }
  };

  const listActions = (): ToolButtonProps[] => {
    switch (element.type) {
      case 'item':
        return [...listItemActions(element.item), deleteAction];
      case 'pin':
        return [
          { icon: 'image-multiple-outline', label: 'Photos', onPress: openDetails },
          deleteAction,
        ];
      case 'vertex':
        return [redrawAction, deleteAction];
      case 'wall':
        return [
          { icon: 'tape-measure', label: 'Set length', onPress: openDetails },
          {
            icon: 'vector-point-plus',
            label: 'Add corner',
            onPress: () => dispatch({ type: 'splitWall' }),
          },
          redrawAction,
        ];
    }
  };

  return (
    <ActionPanel
      {...describeSelectedElement(element, content.plan, symbols, units)}
      exitLabel="Done"
      onExit={() => dispatch({ type: 'selectTool', tool: 'select' })}
      actions={listActions()}
    />
  );
}
