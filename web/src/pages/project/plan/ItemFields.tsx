import {
  DOOR_WIDTH_RANGE_MM,
  flipDoorSwing,
  getDoorWidthM,
  type PlanItem,
  resizeDoor,
  rotateSymbol,
} from '@levelmark/core';
import { Button, Switch } from '@mantine/core';
import { mdiRotateRight } from '@mdi/js';
import type { ReactElement } from 'react';
import { CommitInput } from '../../../components/common/CommitInput';
import { Icon } from '../../../components/common/Icon';
import { useSurveyContext } from '../projectContext';
import { CrackFields } from './CrackFields';
import { DistanceInput } from './DistanceInput';

export function ItemFields({ item }: { item: PlanItem }): ReactElement {
  const {
    content,
    editor: { saveEdit },
  } = useSurveyContext();

  function saveNoteText(text: string): string | undefined {
    if (text === '') return 'Enter the note, or delete it';
    saveEdit([{ ...item, text }]);
  }

  switch (item.kind) {
    case 'door':
      return (
        <>
          {content.plan.isScaled && (
            <DistanceInput
              label="Width"
              lengthM={getDoorWidthM(item)}
              range={DOOR_WIDTH_RANGE_MM}
              onCommit={(widthM) => saveEdit([resizeDoor(item, widthM, content)])}
            />
          )}
          <Button variant="default" onClick={() => saveEdit([flipDoorSwing(item)])}>
            Flip the swing
          </Button>
        </>
      );
    case 'room':
      return (
        <>
          <CommitInput
            label="Room name"
            value={item.label}
            onCommit={(label) => void saveEdit([{ ...item, label }])}
          />
          <Switch
            label="Leave out of the topo"
            description="For a garage or porch at another level."
            withThumbIndicator={false}
            checked={item.isExcludedFromTopo ?? false}
            onChange={() => saveEdit([{ ...item, isExcludedFromTopo: !item.isExcludedFromTopo }])}
          />
        </>
      );
    case 'crack':
      return <CrackFields crack={item} />;
    case 'symbol':
      return (
        <Button
          variant="default"
          leftSection={<Icon path={mdiRotateRight} />}
          onClick={() => saveEdit([rotateSymbol(item)])}
        >
          Rotate
        </Button>
      );
    case 'note':
      return (
        <CommitInput isMultiline label="Text" value={item.text ?? ''} onCommit={saveNoteText} />
      );
  }
}
