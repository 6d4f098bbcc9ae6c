import { zodResolver } from '@hookform/resolvers/zod';
import {
  applyProjectForm,
  createProjectWithSurvey,
  getProjectFormValues,
  projectFormSchema,
  ROLE_LABELS,
} from '@levelmark/core';
import { type ReactElement, useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { useOpenProject } from '../../../navigation/useOpenProject';
import {
  useCompanyData,
  useCreationContext,
  useMember,
  useProject,
  useSaveRecords,
} from '../../../services/hooks';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../common/FormTextField';
import { SelectField } from '../../common/SelectField';
import { Screen } from '../../layout/Screen';
import { LocationField } from '../location/LocationField';
import { DiscardGuard } from '../../layout/DiscardGuard';

export function ProjectFormPage({
  projectId,
  onEdited,
}: {
  projectId: string | undefined;
  onEdited: () => void;
}): ReactElement {
  const member = useMember();
  const { members } = useCompanyData();
  const project = useProject(projectId ?? '');
  const getCreationContext = useCreationContext();
  const saveRecords = useSaveRecords();
  const openProject = useOpenProject();
  const [initialProject] = useState(project);
  const [savedProjectId, setSavedProjectId] = useState<string>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: getProjectFormValues(
      initialProject ?? { assigneeId: member.role === 'field' ? member.id : undefined },
    ),
  });

  // Navigation waits for the render that turns the discard guard off.
  useEffect(() => {
    if (savedProjectId === undefined) return;
    if (initialProject) onEdited();
    else openProject(savedProjectId);
  }, [savedProjectId, initialProject, onEdited, openProject]);

  const submitForm = handleSubmit((details) => {
    if (project && initialProject) {
      if (saveRecords([applyProjectForm(project, initialProject, details)]))
        setSavedProjectId(project.id);
      return;
    }
    const created = createProjectWithSurvey(details, getCreationContext());
    if (saveRecords([created.project, created.survey])) setSavedProjectId(created.project.id);
  });
  const assigneeOptions = [
    { value: '', label: 'Nobody' },
    ...members
      .filter(({ id, active }) => active || id === initialProject?.assigneeId)
      .map(({ id, name, role }) => ({ value: id, label: name, description: ROLE_LABELS[role] })),
  ];
  const isSaved = savedProjectId !== undefined;

  return (
    <Screen
      title={initialProject ? 'Edit project' : 'New project'}
      footer={
        <Button
          label="Save"
          isDisabled={isSaved || formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="clientName"
          label="Client name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="address"
          label="Address"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="coordinates"
          render={({ field }) => (
            <LocationField
              value={field.value ?? undefined}
              onChange={(coordinates) => field.onChange(coordinates ?? null)}
            />
          )}
        />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="homeownerEmail"
          label="Homeowner email"
          hint="Optional. Used to address the report email."
          {...EMAIL_INPUT_PROPS}
        />
        <Controller
          control={control}
          name="assigneeId"
          render={({ field }) => (
            <SelectField
              label="Assigned to"
              options={assigneeOptions}
              value={field.value ?? ''}
              onChange={(id) => field.onChange(id || null)}
            />
          )}
        />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          hint="For your team. Not printed in the report."
          multiline
        />
      </Card>
      <DiscardGuard hasChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}
