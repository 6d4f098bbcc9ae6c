import {
  CRACK_TYPE_LABELS,
  formatCalendarDate,
  formatCrackWidth,
  getCrackLengthM,
  listEarlierCrackWidths,
  parseCrackWidth,
  type PlanItem,
  planItemSchema,
} from '@levelmark/core';
import { NativeSelect } from '@mantine/core';
import type { ReactElement } from 'react';
import { CommitInput } from '../../../components/common/CommitInput';
import { useSession } from '../../../services/SessionContext';
import { useSurveyContext } from '../projectContext';
import { DistanceInput } from './DistanceInput';

const TYPE_OPTIONS = [
  { value: '', label: 'Not set' },
  ...Object.entries(CRACK_TYPE_LABELS).map(([value, label]) => ({ value, label })),
];

export function CrackFields({ crack }: { crack: PlanItem }): ReactElement {
  const { units } = useSession().company;
  const { content, earlierSurveys, editor } = useSurveyContext();
  const earlier = listEarlierCrackWidths(crack, earlierSurveys).at(-1);

  function saveFields(fields: Partial<PlanItem>): undefined {
    editor.saveEdit([{ ...crack, ...fields }]);
  }

  function saveWidth(text: string): string | undefined {
    const result = text === '' ? { widthMm: undefined } : parseCrackWidth(text, units);
    if ('error' in result) return result.error;
    saveFields(result);
  }

  return (
    <>
      <NativeSelect
        label="Type"
        data={TYPE_OPTIONS}
        value={crack.crackType ?? ''}
        onChange={(event) =>
          saveFields({
            crackType: planItemSchema.shape.crackType.safeParse(event.currentTarget.value).data,
          })
        }
      />
      <CommitInput
        label="Width"
        description={
          earlier &&
          `${formatCrackWidth(earlier.widthMm, units)} on ${formatCalendarDate(earlier.date)}`
        }
        value={crack.widthMm === undefined ? '' : formatCrackWidth(crack.widthMm, units)}
        onCommit={saveWidth}
      />
      <DistanceInput
        label="Length"
        lengthM={getCrackLengthM(crack, content.plan)}
        onCommit={(lengthM) => saveFields({ lengthM })}
        onClear={() => saveFields({ lengthM: undefined })}
      />
      <CommitInput
        isMultiline
        label="Note"
        value={crack.text ?? ''}
        onCommit={(text) => saveFields({ text })}
      />
    </>
  );
}
