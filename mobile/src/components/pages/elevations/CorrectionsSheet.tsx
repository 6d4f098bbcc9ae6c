import {
  type Correction,
  type CorrectionDetails,
  createCorrection,
  deleteCorrection,
  formatCorrectionOffset,
  formatCount,
  type InstrumentMethod,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { createId } from '../../../services/createId';
import { useUnits } from '../../../services/hooks';
import { Button } from '../../common/Button';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { OptionRow } from '../../common/OptionRow';
import { RowGroup } from '../../common/RowGroup';
import { Sheet } from '../../common/Sheet';
import { useWorkspace } from '../workspace/useWorkspace';
import { CorrectionFormSheet } from './CorrectionFormSheet';

interface CorrectionsSheetProps {
  subtitle: string;
  method: InstrumentMethod;
  selectedId: string | undefined;
  onSelect: (correctionId: string | undefined) => void;
  onClose: () => void;
}

export function CorrectionsSheet({
  subtitle,
  method,
  selectedId,
  onSelect,
  onClose,
}: CorrectionsSheetProps): ReactElement {
  const { content, saveEdit } = useWorkspace();
  const units = useUnits();
  const [step, setStep] = useState<'list' | 'create' | 'edit' | 'delete'>('list');
  const selected = content.corrections.find(({ id }) => id === selectedId);

  const formatUsage = ({ id }: Correction): string =>
    formatCount(
      content.readings.filter(({ correctionId }) => correctionId === id).length,
      'reading',
    );

  const selectCorrection = (correctionId: string | undefined): void => {
    onSelect(correctionId);
    onClose();
  };

  const addCorrection = (details: CorrectionDetails): void => {
    const correction = createCorrection(content.survey, createId(), details);
    if (saveEdit([correction])) selectCorrection(correction.id);
  };

  const updateCorrection = (correction: Correction): void => {
    if (saveEdit([correction])) onClose();
  };

  if (step === 'create')
    return <CorrectionFormSheet method={method} onSubmit={addCorrection} onClose={onClose} />;
  if (step === 'edit' && selected)
    return (
      <CorrectionFormSheet
        method={method}
        initialDetails={selected}
        onSubmit={(details) => updateCorrection({ ...selected, ...details })}
        onDelete={() => setStep('delete')}
        onClose={onClose}
      />
    );
  if (step === 'delete' && selected) {
    return (
      <ConfirmSheet
        title={`Delete ${selected.name}?`}
        message={`${formatUsage(selected)} will go back to the measured value.`}
        confirmLabel="Delete correction"
        isDestructive
        onConfirm={() => saveEdit(deleteCorrection(content, selected))}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title="Floor covering or step" subtitle={subtitle} onClose={onClose}>
      <RowGroup>
        <OptionRow
          title="No correction"
          subtitle="The same surface as the reference"
          isSelected={!selected}
          onPress={() => selectCorrection(undefined)}
        />
        {content.corrections.map((correction) => (
          <OptionRow
            key={correction.id}
            title={correction.name}
            subtitle={`${formatCorrectionOffset(correction.offsetMm, units)} · ${formatUsage(correction)}`}
            isSelected={correction === selected}
            onPress={() => selectCorrection(correction.id)}
          />
        ))}
      </RowGroup>
      {selected && (
        <Button
          label={`Edit ${selected.name}`}
          icon="pencil-outline"
          variant="outlined"
          onPress={() => setStep('edit')}
        />
      )}
      <Button
        label="New correction"
        icon="plus"
        variant="tinted"
        onPress={() => setStep('create')}
      />
    </Sheet>
  );
}
