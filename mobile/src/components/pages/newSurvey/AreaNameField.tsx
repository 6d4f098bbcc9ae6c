import { LIMITS } from '@levelmark/core';
import type { ReactElement } from 'react';

import { ChipRow } from '../../common/ChipRow';
import { ChoiceChip } from '../../common/ChoiceChip';
import { TextField } from '../../common/TextField';

const SUGGESTED_AREA_NAMES = ['Basement', 'Upper floor', 'Garage'];

interface AreaNameFieldProps {
  value: string;
  isInvalid: boolean;
  onChange: (text: string) => void;
}

export function AreaNameField({ value, isInvalid, onChange }: AreaNameFieldProps): ReactElement {
  return (
    <>
      <TextField
        label="Area name"
        maxLength={LIMITS.nameLength}
        value={value}
        error={isInvalid ? 'Enter a name for the area' : undefined}
        onChangeText={onChange}
      />
      <ChipRow>
        {SUGGESTED_AREA_NAMES.map((name) => (
          <ChoiceChip
            key={name}
            label={name}
            isSelected={name === value.trim()}
            onPress={() => onChange(name)}
          />
        ))}
      </ChipRow>
    </>
  );
}
