import {
  type CorrectionDetails,
  formatCorrectionOffset,
  type InstrumentMethod,
  LIMITS,
  validateCorrectionOffset,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { useUnits } from '../../../services/hooks';
import { Button } from '../../common/Button';
import { ChipRow } from '../../common/ChipRow';
import { ChoiceChip } from '../../common/ChoiceChip';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../common/TextField';
import { ThresholdOffsetEntry } from './ThresholdOffsetEntry';
import { TypedOffsetEntry } from './TypedOffsetEntry';

const SUGGESTED_NAMES = ['Carpet', 'Tile', 'Wood', 'Step'];

type OffsetSource = 'typed' | 'threshold';

interface CorrectionFormSheetProps {
  method: InstrumentMethod;
  /** Absent for a new correction. */
  initialDetails?: CorrectionDetails;
  onSubmit: (details: CorrectionDetails) => void;
  onDelete?: () => void;
  onClose: () => void;
}

/** Asks for a correction's name, then for its offset. */
export function CorrectionFormSheet({
  method,
  initialDetails,
  onSubmit,
  onDelete,
  onClose,
}: CorrectionFormSheetProps): ReactElement {
  const units = useUnits();
  const [nameText, setNameText] = useState(initialDetails?.name ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [offsetSource, setOffsetSource] = useState<OffsetSource>();
  const name = nameText.trim();

  const requireName = (onValid: () => void): void => {
    setIsSubmitted(true);
    if (name !== '') onValid();
  };

  const submitOffset = (offsetMm: number): string | undefined => {
    const error = validateCorrectionOffset(offsetMm, units);
    if (error === undefined) onSubmit({ name, offsetMm });
    return error;
  };

  if (offsetSource) {
    return (
      <Sheet key={offsetSource} title={name} onClose={() => setOffsetSource(undefined)}>
        {offsetSource === 'typed' ? (
          <TypedOffsetEntry onSubmit={submitOffset} />
        ) : (
          <ThresholdOffsetEntry name={name} method={method} onSubmit={submitOffset} />
        )}
      </Sheet>
    );
  }

  return (
    <Sheet
      title={initialDetails ? 'Edit correction' : 'New correction'}
      subtitle={
        initialDetails &&
        `${formatCorrectionOffset(initialDetails.offsetMm, units)} than the reference’s surface`
      }
      onClose={onClose}
    >
      <TextField
        label="Name"
        maxLength={LIMITS.nameLength}
        value={nameText}
        error={isSubmitted && name === '' ? 'Name the covering or step' : undefined}
        onChangeText={setNameText}
      />
      <ChipRow>
        {SUGGESTED_NAMES.map((suggestion) => (
          <ChoiceChip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === name}
            onPress={() => setNameText(suggestion)}
          />
        ))}
      </ChipRow>
      <RowGroup>
        <ListRow
          icon="dialpad"
          title="Type the difference"
          subtitle="How much higher or lower it is"
          onPress={() => requireName(() => setOffsetSource('typed'))}
        />
        <ListRow
          icon="stairs"
          title="Measure at the threshold"
          subtitle="Take a reading on each side"
          onPress={() => requireName(() => setOffsetSource('threshold'))}
        />
      </RowGroup>
      {initialDetails && (
        <Button
          label="Save name"
          onPress={() => requireName(() => onSubmit({ name, offsetMm: initialDetails.offsetMm }))}
        />
      )}
      {onDelete && <Button label="Delete correction" variant="danger" onPress={onDelete} />}
    </Sheet>
  );
}
