import {
  formatInstrument,
  type Instrument,
  type InstrumentMethod,
  ZEROED_INSTRUMENT,
  zeroInstrument,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { useUnits } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { ListRow } from '../../common/ListRow';
import { OptionRow } from '../../common/OptionRow';
import { RowGroup } from '../../common/RowGroup';
import { Sheet } from '../../common/Sheet';
import { showToast } from '../../common/toast';
import { EntryKeypad } from './EntryKeypad';

/** A node on which an instrument can be zeroed. `valueMm` is its reading before any correction. */
interface KnownNode {
  name: string;
  valueMm: number;
}

const REFERENCE_NODE: KnownNode = { name: 'the reference', valueMm: 0 };

interface InstrumentSheetProps {
  instrument: Instrument;
  /** A measured node that is offered beside the reference. */
  knownNode?: KnownNode;
  /** Tells the user how to choose `knownNode`. */
  hint?: string;
  onChange: (instrument: Instrument) => void;
  onClose: () => void;
}

export function InstrumentSheet({
  instrument,
  knownNode,
  hint,
  onChange,
  onClose,
}: InstrumentSheetProps): ReactElement {
  const units = useUnits();
  const [zeroing, setZeroing] = useState<{ method: InstrumentMethod; node: KnownNode }>();

  const applyInstrument = (nextInstrument: Instrument): undefined => {
    onChange(nextInstrument);
    showToast(formatInstrument(nextInstrument, units));
    onClose();
  };

  if (zeroing) {
    const { method, node } = zeroing;
    return (
      <Sheet
        title={`Take a reading at ${node.name}`}
        subtitle="Readings you already took don’t change."
        onClose={onClose}
      >
        <EntryKeypad
          targetId={node.name}
          caption={method === 'rod' ? 'Rod reading' : 'What the instrument shows'}
          isSigned={method !== 'rod'}
          submitLabel="Set"
          onSubmit={(entryMm) => applyInstrument(zeroInstrument(method, entryMm, node.valueMm))}
        />
      </Sheet>
    );
  }

  const { method } = instrument;
  return (
    <Sheet
      title="Instrument setup"
      subtitle={formatInstrument(instrument, units)}
      onClose={onClose}
    >
      <RowGroup>
        <OptionRow
          title="Zeroed at the reference"
          subtitle="An altimeter or water level. Type what it shows."
          isSelected={method === 'zeroed'}
          onPress={() => applyInstrument(ZEROED_INSTRUMENT)}
        />
        <OptionRow
          title="Laser and rod"
          subtitle="Type the rod reading. Larger is lower."
          isSelected={method === 'rod'}
          onPress={() => setZeroing({ method: 'rod', node: REFERENCE_NODE })}
        />
      </RowGroup>
      <AppText role="heading" variant="label">
        Moved the instrument?
      </AppText>
      <RowGroup>
        {(knownNode ? [knownNode, REFERENCE_NODE] : [REFERENCE_NODE]).map((node) => (
          <ListRow
            key={node.name}
            icon="target"
            title={`Re-read ${node.name}`}
            onPress={() => setZeroing({ method, node })}
          />
        ))}
      </RowGroup>
      {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
    </Sheet>
  );
}
