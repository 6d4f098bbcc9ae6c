import {
  formatCalendarDate,
  getCalendarDate,
  getEquipmentFields,
  getLocalDate,
  type Survey,
} from '@levelmark/core';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { useCompanyData } from '../../../services/hooks';
import { ListRow } from '../../common/ListRow';
import { OptionSheet } from '../../common/OptionSheet';
import { RowGroup } from '../../common/RowGroup';
import { AreaNameSheet } from './AreaNameSheet';

const NOT_RECORDED_LABEL = 'Not recorded';

interface SurveyFieldsProps {
  survey: Survey;
  onChange: (changes: Partial<Survey>) => void;
  onRenameArea: (areaName: string) => void;
}

function formatCalibration(calibratedOn: number | undefined): string | undefined {
  return calibratedOn === undefined ? undefined : `Calibrated ${formatCalendarDate(calibratedOn)}`;
}

export function SurveyFields({ survey, onChange, onRenameArea }: SurveyFieldsProps): ReactElement {
  const { DatePicker } = useAdapters();
  const { members, equipment } = useCompanyData();
  const [openField, setOpenField] = useState<'date' | 'area' | 'technician' | 'equipment'>();
  const closeField = (): void => setOpenField(undefined);

  const technicianOptions = members
    .filter(({ id, active }) => active || id === survey.technicianId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const equipmentOptions = equipment
    .filter(({ id, deleted }) => !deleted || id === survey.equipmentId)
    .map(({ id, name, serial, calibratedOn }) => ({
      value: id,
      label: name,
      description: compact([serial, formatCalibration(calibratedOn)]).join(' · '),
    }));

  const changeDate = (date: Date): void => {
    closeField();
    onChange({ date: getCalendarDate(date) });
  };

  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title="Date"
          value={formatCalendarDate(survey.date)}
          // The inline calendar of iOS has no Cancel button.
          onPress={() => setOpenField(openField === 'date' ? undefined : 'date')}
        />
        <ListRow
          icon="floor-plan"
          title="Area"
          value={survey.areaName}
          onPress={() => setOpenField('area')}
        />
        <ListRow
          icon="account-hard-hat-outline"
          title="Technician"
          subtitle={
            members.find(({ id }) => id === survey.technicianId)?.name ?? NOT_RECORDED_LABEL
          }
          onPress={() => setOpenField('technician')}
        />
        <ListRow
          icon="spirit-level"
          title="Instrument"
          subtitle={compact([
            equipment.find(({ id }) => id === survey.equipmentId)?.name ?? NOT_RECORDED_LABEL,
            formatCalibration(survey.equipmentCalibratedOn),
          ]).join('\n')}
          onPress={() => setOpenField('equipment')}
        />
      </RowGroup>
      {openField === 'date' && (
        <DatePicker value={getLocalDate(survey.date)} onChange={changeDate} onCancel={closeField} />
      )}
      {openField === 'area' && (
        <AreaNameSheet initialName={survey.areaName} onChange={onRenameArea} onClose={closeField} />
      )}
      {openField === 'technician' && (
        <OptionSheet
          title="Technician"
          options={technicianOptions}
          value={survey.technicianId}
          onChange={(technicianId) => onChange({ technicianId })}
          onClose={closeField}
        />
      )}
      {openField === 'equipment' && (
        <OptionSheet
          title="Instrument"
          subtitle="An admin keeps this list on the web site."
          options={[...equipmentOptions, { value: undefined, label: NOT_RECORDED_LABEL }]}
          value={survey.equipmentId}
          onChange={(equipmentId) => onChange(getEquipmentFields(equipment, equipmentId))}
          onClose={closeField}
        />
      )}
    </>
  );
}
