import { createProjectWithSurvey } from '@levelmark/core';
import { NativeSelect, Textarea, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { type ReactElement, useState } from 'react';
import { v4 as createId } from 'uuid';
import { EmailInput } from '../../components/common/EmailInput';
import { FormModal } from '../../components/common/FormModal';
import { showErrorToast, showSuccessToast } from '../../components/common/toasts';
import { useSession } from '../../services/SessionContext';
import { useSaveProjectMutation } from '../../services/sync/projectSyncApi';
import {
  getProjectFields,
  PROJECT_CONFLICT_MESSAGE,
  projectFieldsSchema,
  type VersionedProject,
} from './projectForm';

export interface ProjectModalProps {
  /** Absent for a new project. */
  edited?: VersionedProject;
  focusedField?: 'clientName' | 'coordinates';
  onClose: () => void;
}

export function ProjectModal({
  edited,
  focusedField = 'clientName',
  onClose,
}: ProjectModalProps): ReactElement {
  const { company, member, members } = useSession();
  const [saveProject, request] = useSaveProjectMutation();
  // Created once, so that a retry after a lost response does not add a second project.
  const [blank] = useState(() =>
    createProjectWithSurvey(
      { clientName: '', address: '', notes: '' },
      { company, member, now: new Date(), createId },
    ),
  );
  const form = useForm({
    initialValues: getProjectFields(edited?.project),
    validate: schemaResolver(projectFieldsSchema, { sync: true }),
  });
  const assignees = members.filter(({ id, active }) => active || id === edited?.project.assigneeId);

  const submitForm = form.onSubmit(async (values) => {
    const details = projectFieldsSchema.parse(values);
    const { data } = await saveProject({
      project: { ...(edited ?? blank).project, ...details },
      baseVersion: edited?.version ?? 0,
      firstSurvey: edited
        ? undefined
        : { ...blank.survey, technicianId: details.assigneeId ?? member.id },
    });
    if (!data) return;
    if (data === 'conflict') showErrorToast(PROJECT_CONFLICT_MESSAGE);
    else showSuccessToast('Project saved');
    onClose();
  });

  return (
    <FormModal
      title={edited ? 'Edit project' : 'New project'}
      submitLabel="Save"
      isDirty={form.isDirty()}
      request={request}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextInput
        label="Client name"
        data-autofocus={focusedField === 'clientName' || undefined}
        {...form.getInputProps('clientName')}
      />
      <TextInput label="Address" {...form.getInputProps('address')} />
      <EmailInput label="Homeowner email" {...form.getInputProps('homeownerEmail')} />
      <NativeSelect
        label="Assigned to"
        data={[
          { value: '', label: 'Unassigned' },
          ...assignees.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        {...form.getInputProps('assigneeId')}
      />
      <TextInput
        label="Location"
        data-autofocus={focusedField === 'coordinates' || undefined}
        description="Coordinates or a map link. Site conditions need it."
        {...form.getInputProps('coordinates')}
      />
      <Textarea label="Notes" autosize minRows={2} maxRows={6} {...form.getInputProps('notes')} />
    </FormModal>
  );
}
