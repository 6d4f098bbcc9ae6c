import { type ReactElement, useState } from 'react';

import { SegmentedControl } from '../../common/SegmentedControl';
import { EntryKeypad } from '../entry/EntryKeypad';

const DIRECTION_OPTIONS = [
  { value: 'higher', label: 'Higher' },
  { value: 'lower', label: 'Lower' },
] as const;

interface TypedOffsetEntryProps {
  /** Returns the text for the user when `offsetMm` is rejected. */
  onSubmit: (offsetMm: number) => string | undefined;
}

export function TypedOffsetEntry({ onSubmit }: TypedOffsetEntryProps): ReactElement {
  const [direction, setDirection] = useState<'higher' | 'lower'>('higher');
  return (
    <>
      <SegmentedControl options={DIRECTION_OPTIONS} value={direction} onChange={setDirection} />
      <EntryKeypad
        targetId="offset"
        caption={`How much ${direction} than the reference’s surface?`}
        isSigned={false}
        submitLabel="Save"
        onSubmit={(magnitudeMm) => onSubmit(direction === 'higher' ? magnitudeMm : -magnitudeMm)}
      />
    </>
  );
}
