import {
  CRACK_TYPE_LABELS,
  CRACK_TYPES,
  describeCrack,
  formatCalendarDate,
  formatCrackWidth,
  formatLength,
  getCrackLengthM,
  LIMITS,
  listCommonCrackWidthsMm,
  listEarlierCrackWidths,
  listEarlierSurveys,
  MM_PER_METER,
  type PlanItem,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { COLORS } from '../../../../constants/theme';
import { useUnits } from '../../../../services/hooks';
import { AppText } from '../../../common/AppText';
import { Button } from '../../../common/Button';
import { ChipRow } from '../../../common/ChipRow';
import { ChoiceChip } from '../../../common/ChoiceChip';
import { LengthSheet } from '../../../common/LengthSheet';
import { ListRow } from '../../../common/ListRow';
import { RowGroup } from '../../../common/RowGroup';
import { Sheet } from '../../../common/Sheet';
import { TextField } from '../../../common/TextField';
import { useWorkspace } from '../../workspace/useWorkspace';
import { CrackWidthSheet } from './CrackWidthSheet';

const WIDTH_TOLERANCE_MM = 0.001;

interface CrackSheetProps {
  crack: PlanItem;
  onChange: (crack: PlanItem) => void;
  onClose: () => void;
}

export function CrackSheet({ crack, onChange, onClose }: CrackSheetProps): ReactElement {
  const { content, projectContent } = useWorkspace();
  const units = useUnits();
  const [typedNote, setTypedNote] = useState<string>();
  const [keypadField, setKeypadField] = useState<'width' | 'length'>();

  const updateCrack = (changes: Partial<PlanItem>): void =>
    onChange({ ...crack, text: typedNote?.trim() ?? crack.text, ...changes });
  const closeKeypad = (): void => setKeypadField(undefined);
  const closeSheet = (): void => {
    updateCrack({});
    onClose();
  };

  const lengthM = getCrackLengthM(crack, content.plan);
  if (keypadField === 'width')
    return (
      <CrackWidthSheet onSubmit={(widthMm) => updateCrack({ widthMm })} onClose={closeKeypad} />
    );
  if (keypadField === 'length') {
    return (
      <LengthSheet
        title="Crack length"
        initialMm={lengthM === undefined ? undefined : lengthM * MM_PER_METER}
        onSubmit={(lengthMm) => updateCrack({ lengthM: lengthMm / MM_PER_METER })}
        onClose={closeKeypad}
      />
    );
  }

  const commonWidthsMm = listCommonCrackWidthsMm(units);
  const isCurrentWidth = (widthMm: number): boolean =>
    Math.abs(widthMm - (crack.widthMm ?? 0)) < WIDTH_TOLERANCE_MM;
  const customWidthMm = commonWidthsMm.some(isCurrentWidth) ? undefined : crack.widthMm;
  const earlierWidths = listEarlierCrackWidths(
    crack,
    listEarlierSurveys(projectContent.surveys, content.survey),
  );
  const drawnLengthM = getCrackLengthM({ ...crack, lengthM: undefined }, content.plan);

  return (
    <Sheet
      title={`Crack ${crack.label}`}
      subtitle={describeCrack(crack, content.plan, units)}
      onClose={closeSheet}
    >
      <AppText variant="label" color={COLORS.secondaryText}>
        Type
      </AppText>
      <ChipRow>
        {CRACK_TYPES.map((crackType) => (
          <ChoiceChip
            key={crackType}
            label={CRACK_TYPE_LABELS[crackType]}
            isSelected={crack.crackType === crackType}
            onPress={() => updateCrack({ crackType })}
          />
        ))}
      </ChipRow>
      <AppText variant="label" color={COLORS.secondaryText}>
        Width
      </AppText>
      <ChipRow>
        {commonWidthsMm.map((widthMm) => (
          <ChoiceChip
            key={widthMm}
            label={formatCrackWidth(widthMm, units)}
            isSelected={isCurrentWidth(widthMm)}
            onPress={() => updateCrack({ widthMm })}
          />
        ))}
        <ChoiceChip
          label={customWidthMm === undefined ? 'Other' : formatCrackWidth(customWidthMm, units)}
          isSelected={customWidthMm !== undefined}
          onPress={() => setKeypadField('width')}
        />
      </ChipRow>
      <RowGroup>
        {earlierWidths.map(({ surveyId, date, widthMm }) => (
          <ListRow
            key={surveyId}
            title={`Width on ${formatCalendarDate(date)}`}
            value={formatCrackWidth(widthMm, units)}
          />
        ))}
        <ListRow
          title="Length"
          subtitle={
            crack.lengthM === undefined && lengthM !== undefined ? 'From the drawing' : undefined
          }
          value={lengthM === undefined ? 'Not measured' : formatLength(lengthM, units)}
          onPress={() => setKeypadField('length')}
        />
        {crack.lengthM !== undefined && drawnLengthM !== undefined && (
          <ListRow
            title="Use the drawn length"
            value={formatLength(drawnLengthM, units)}
            onPress={() => updateCrack({ lengthM: undefined })}
          />
        )}
      </RowGroup>
      <TextField
        label="Note"
        multiline
        maxLength={LIMITS.textLength}
        value={typedNote ?? crack.text ?? ''}
        onChangeText={setTypedNote}
      />
      <Button label="Done" onPress={closeSheet} />
    </Sheet>
  );
}
