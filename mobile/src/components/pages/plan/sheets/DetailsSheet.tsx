import {
  createTombstone,
  DOOR_WIDTH_RANGE_MM,
  getDoorWidthM,
  hasEqualContent,
  MM_PER_METER,
  type PlanItem,
  resizeDoor,
  type SelectedElement,
} from '@levelmark/core';
import type { ReactElement } from 'react';

import { LengthSheet } from '../../../common/LengthSheet';
import { PhotoPinSheet } from '../../photos/PhotoPinSheet';
import { useWorkspace } from '../../workspace/useWorkspace';
import type { PlanEditor } from '../usePlanEditor';
import { CrackSheet } from './CrackSheet';
import { NoteSheet } from './NoteSheet';
import { RoomSheet } from './RoomSheet';
import { SymbolSheet } from './SymbolSheet';

interface DetailsSheetProps {
  element: SelectedElement;
  dispatch: PlanEditor['dispatch'];
  onClose: () => void;
}

export function DetailsSheet({
  element,
  dispatch,
  onClose,
}: DetailsSheetProps): ReactElement | null {
  const { content, saveEdit } = useWorkspace();
  if (element.type === 'vertex') return null;
  if (element.type === 'pin') return <PhotoPinSheet pin={element.pin} onClose={onClose} />;
  if (element.type === 'wall') {
    const { label, lengthM } = element.wall;
    return (
      <LengthSheet
        title={`Wall ${label}`}
        initialMm={content.plan.isScaled ? lengthM * MM_PER_METER : undefined}
        onSubmit={(lengthMm) =>
          dispatch({ type: 'setWallLength', lengthM: lengthMm / MM_PER_METER })
        }
        onClose={onClose}
      />
    );
  }

  const { item } = element;
  const saveItem = (editedItem: PlanItem): void => {
    if (!hasEqualContent(editedItem, item)) saveEdit([editedItem]);
  };
  switch (item.kind) {
    case 'door':
      return (
        <LengthSheet
          title="Door width"
          initialMm={getDoorWidthM(item) * MM_PER_METER}
          {...DOOR_WIDTH_RANGE_MM}
          onSubmit={(widthMm) => saveItem(resizeDoor(item, widthMm / MM_PER_METER, content))}
          onClose={onClose}
        />
      );
    case 'room':
      return <RoomSheet room={item} onChange={saveItem} onClose={onClose} />;
    case 'crack':
      return <CrackSheet crack={item} onChange={saveItem} onClose={onClose} />;
    case 'symbol':
      return (
        <SymbolSheet
          symbolId={item.symbolId}
          onSubmit={(symbolId) => saveItem({ ...item, symbolId })}
          onClose={onClose}
        />
      );
    case 'note':
      return (
        <NoteSheet
          initialText={item.text ?? ''}
          onSubmit={(text) => saveItem(text === '' ? createTombstone(item) : { ...item, text })}
          onClose={onClose}
        />
      );
  }
}
