import { COMMON_ROOM_NAMES, getUnusedRoomName, LIMITS, type PlanItem } from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../common/Button';
import { ChipRow } from '../../../common/ChipRow';
import { ChoiceChip } from '../../../common/ChoiceChip';
import { RowGroup } from '../../../common/RowGroup';
import { Sheet } from '../../../common/Sheet';
import { SwitchRow } from '../../../common/SwitchRow';
import { TextField } from '../../../common/TextField';
import { useWorkspace } from '../../workspace/useWorkspace';

/** Choosing one of these keeps the sheet open, because the topo switch is likely to be needed. */
const SLOPED_ROOM_NAMES = ['Garage', 'Porch'];

interface RoomSheetProps {
  room: PlanItem;
  onChange: (room: PlanItem) => void;
  onClose: () => void;
}

export function RoomSheet({ room, onChange, onClose }: RoomSheetProps): ReactElement {
  const { planItems } = useWorkspace().content;
  const [typedName, setTypedName] = useState<string>();
  const name = typedName ?? room.label;

  const submitName = (label: string): void => {
    onChange({ ...room, label: label.trim() });
    onClose();
  };

  const chooseName = (commonName: string): void => {
    const label = getUnusedRoomName(commonName, room, planItems);
    if (SLOPED_ROOM_NAMES.includes(commonName)) setTypedName(label);
    else submitName(label);
  };

  return (
    <Sheet title="Room" onClose={() => submitName(name)}>
      <ChipRow>
        {COMMON_ROOM_NAMES.map((commonName) => (
          <ChoiceChip
            key={commonName}
            label={commonName}
            isSelected={commonName === name}
            onPress={() => chooseName(commonName)}
          />
        ))}
      </ChipRow>
      <TextField
        label="Room name"
        autoCapitalize="sentences"
        returnKeyType="done"
        maxLength={LIMITS.nameLength}
        value={name}
        onChangeText={setTypedName}
        onSubmitEditing={() => submitName(name)}
      />
      <RowGroup>
        <SwitchRow
          title="Leave out of the topo"
          subtitle="For a garage or porch that was built with a slope"
          value={room.isExcludedFromTopo ?? false}
          onValueChange={(isExcludedFromTopo) => onChange({ ...room, isExcludedFromTopo })}
        />
      </RowGroup>
      <Button label="Done" onPress={() => submitName(name)} />
    </Sheet>
  );
}
