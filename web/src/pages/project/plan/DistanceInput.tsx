import { formatLength } from '@levelmark/core';
import type { ReactElement } from 'react';
import { CommitInput } from '../../../components/common/CommitInput';
import { useSession } from '../../../services/SessionContext';
import { type DistanceRange, parseDistance } from './parseDistance';

interface DistanceInputProps {
  label: string;
  lengthM: number | undefined;
  range?: DistanceRange;
  onCommit: (lengthM: number) => void;
  /** Lets the field be emptied. */
  onClear?: () => void;
}

export function DistanceInput({
  label,
  lengthM,
  range,
  onCommit,
  onClear,
}: DistanceInputProps): ReactElement {
  const { units } = useSession().company;

  function commitText(text: string): string | undefined {
    const result = parseDistance(text, units, range);
    if (text === '' && onClear) onClear();
    else if ('error' in result) return result.error;
    else onCommit(result.lengthM);
  }

  return (
    <CommitInput
      label={label}
      value={lengthM === undefined ? '' : formatLength(lengthM, units)}
      onCommit={commitText}
    />
  );
}
