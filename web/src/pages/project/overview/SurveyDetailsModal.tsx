import {
  calendarDateSchema,
  formatCalendarDate,
  formatIsoDate,
  getEquipmentFields,
  renameSurveyArea,
  type Survey,
} from '@levelmark/core';
import { Button, Modal, NativeSelect, Stack, Switch } from '@mantine/core';
import type { ReactElement } from 'react';
import { CommitInput } from '../../../components/common/CommitInput';
import { useSession } from '../../../services/SessionContext';
import { useAppDispatch } from '../../../services/store';
import { saveRecords } from '../../../services/sync/saveRecords';
import { useProjectContext } from '../projectContext';

interface SurveyDetailsModalProps {
  survey: Survey;
  onClose: () => void;
}

export function SurveyDetailsModal({ survey, onClose }: SurveyDetailsModalProps): ReactElement {
  const dispatch = useAppDispatch();
  const { members, equipment } = useSession();
  const { projectContent } = useProjectContext();
  const { technicianId, equipmentId, equipmentCalibratedOn } = survey;
  const technicianOptions = members
    .filter(({ id, active }) => active || id === technicianId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const equipmentOptions = equipment
    .filter(({ id, deleted }) => !deleted || id === equipmentId)
    .map(({ id, name, serial }) => ({ value: id, label: serial ? `${name} · ${serial}` : name }));

  function updateSurvey(changes: Partial<Survey>): void {
    dispatch(saveRecords([{ ...survey, ...changes }]));
  }

  function saveAreaName(text: string): string | undefined {
    if (text.trim() === '') return 'Enter a name for the area';
    dispatch(saveRecords(renameSurveyArea(projectContent, survey.seriesId, text.trim())));
  }

  function saveDate(isoDate: string): string | undefined {
    const { data: date } = calendarDateSchema.safeParse(Date.parse(isoDate));
    if (date === undefined) return 'Enter the month, the day and a four-digit year';
    updateSurvey({ date });
  }

  return (
    <Modal opened size={460} title="Survey details" onClose={onClose}>
      <Stack>
        <CommitInput
          data-autofocus
          label="Area"
          description="Such as Main floor or Basement. Follow-ups share the name."
          value={survey.areaName}
          onCommit={saveAreaName}
        />
        <CommitInput
          label="Date"
          type="date"
          value={formatIsoDate(survey.date)}
          onCommit={saveDate}
        />
        <NativeSelect
          label="Technician"
          data={technicianOptions}
          value={technicianId}
          onChange={(event) => updateSurvey({ technicianId: event.currentTarget.value })}
        />
        <NativeSelect
          label="Instrument"
          description={
            equipmentCalibratedOn !== undefined &&
            `Calibrated ${formatCalendarDate(equipmentCalibratedOn)}`
          }
          data={[...equipmentOptions, { value: '', label: 'Not recorded' }]}
          value={equipmentId ?? ''}
          onChange={(event) =>
            updateSurvey(getEquipmentFields(equipment, event.currentTarget.value))
          }
        />
        <Switch
          label="Survey complete"
          withThumbIndicator={false}
          checked={survey.status === 'complete'}
          onChange={(event) =>
            updateSurvey({ status: event.currentTarget.checked ? 'complete' : 'draft' })
          }
        />
        <Button ml="auto" onClick={onClose}>
          Done
        </Button>
      </Stack>
    </Modal>
  );
}
