import type { ReactElement } from 'react';

import { OptionRow } from './OptionRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface Selection<Value> {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface OptionSheetProps<Value> extends Selection<Value> {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function OptionSheet<Value extends string | number | undefined>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map((option) => (
          <OptionRow
            key={option.value ?? ''}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
