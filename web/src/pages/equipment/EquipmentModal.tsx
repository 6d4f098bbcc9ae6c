import {
  type Equipment,
  equipmentRequestSchema,
  formatIsoDate,
  getCalendarDate,
} from '@levelmark/core';
import { TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormModal } from '../../components/common/FormModal';
import { useSaveEquipmentMutation } from '../../services/api/companyApi';

const equipmentFormSchema = equipmentRequestSchema.extend({
  calibratedOn: z.iso
    .date('Enter the calibration date')
    .transform((isoDate) => Date.parse(isoDate))
    .refine((date) => date >= 0, 'Enter the year with four digits')
    .refine((date) => date <= getCalendarDate(new Date()), 'Enter today or an earlier date'),
});

interface EquipmentModalProps {
  /** Absent when adding equipment. */
  item?: Equipment;
  onClose: () => void;
}

export function EquipmentModal({ item, onClose }: EquipmentModalProps): ReactElement {
  const [saveEquipment, request] = useSaveEquipmentMutation();
  const form = useForm({
    initialValues: {
      name: item?.name ?? '',
      serial: item?.serial ?? '',
      calibratedOn: item ? formatIsoDate(item.calibratedOn) : '',
    },
    validate: schemaResolver(equipmentFormSchema, { sync: true }),
  });

  const submitForm = form.onSubmit(async (values) => {
    const { error } = await saveEquipment({ id: item?.id, ...equipmentFormSchema.parse(values) });
    if (!error) onClose();
  });

  return (
    <FormModal
      title={item ? 'Edit equipment' : 'Add equipment'}
      submitLabel="Save"
      isDirty={form.isDirty()}
      request={request}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <TextInput label="Serial number" {...form.getInputProps('serial')} />
      <TextInput label="Calibration date" type="date" {...form.getInputProps('calibratedOn')} />
    </FormModal>
  );
}
