import { type Correction, getThresholdOffsetMm, type InstrumentMethod } from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { AppText } from '../../common/AppText';
import { ChipRow } from '../../common/ChipRow';
import { ChoiceChip } from '../../common/ChoiceChip';
import { EntryKeypad, type SubmitEntry } from '../entry/EntryKeypad';
import { useWorkspace } from '../workspace/useWorkspace';

interface ThresholdOffsetEntryProps {
  /** The name of the surface whose offset is measured. */
  name: string;
  method: InstrumentMethod;
  /** Returns the text for the user when `offsetMm` is rejected. */
  onSubmit: (offsetMm: number) => string | undefined;
}

/** Takes one entry on a surface whose offset is known, then one on the new surface beside it. */
export function ThresholdOffsetEntry({
  name,
  method,
  onSubmit,
}: ThresholdOffsetEntryProps): ReactElement {
  const otherCorrections = useWorkspace().content.corrections.filter(
    (correction) => correction.name !== name,
  );
  const [knownSurface, setKnownSurface] = useState<Correction>();
  const [knownEntryMm, setKnownEntryMm] = useState<number>();
  const isFirstSide = knownEntryMm === undefined;

  const submitEntry: SubmitEntry = (entryMm) => {
    if (!isFirstSide)
      return onSubmit(
        getThresholdOffsetMm({
          method,
          knownEntryMm,
          knownOffsetMm: knownSurface?.offsetMm ?? 0,
          newEntryMm: entryMm,
        }),
      );
    setKnownEntryMm(entryMm);
    return undefined;
  };

  return (
    <>
      <AppText variant="secondary">
        {isFirstSide
          ? 'Take a reading just before the threshold, on the floor you are leaving.'
          : 'Now take one just past the threshold, a few inches from the first.'}
      </AppText>
      {otherCorrections.length > 0 && (
        <ChipRow>
          <AppText variant="label">Coming from</AppText>
          <ChoiceChip
            label="Reference’s surface"
            isSelected={!knownSurface}
            onPress={() => setKnownSurface(undefined)}
          />
          {otherCorrections.map((correction) => (
            <ChoiceChip
              key={correction.id}
              label={correction.name}
              isSelected={correction.id === knownSurface?.id}
              onPress={() => setKnownSurface(correction)}
            />
          ))}
        </ChipRow>
      )}
      <EntryKeypad
        targetId={isFirstSide ? 'known' : 'new'}
        caption={
          isFirstSide
            ? `1 of 2 · On ${knownSurface?.name ?? 'the reference’s surface'}`
            : `2 of 2 · On ${name}`
        }
        isSigned={method !== 'rod'}
        submitLabel={isFirstSide ? 'Next' : 'Save'}
        onSubmit={submitEntry}
      />
    </>
  );
}
