import { formatCoordinates, getProjectCoordinates, type Project } from '@levelmark/core';
import { Button, Card, Group, Stack, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { LabeledValue } from '../../../components/common/LabeledValue';
import { useSession } from '../../../services/SessionContext';

interface DetailsCardProps {
  project: Project;
  onEdit: () => void;
}

export function DetailsCard({ project, onEdit }: DetailsCardProps): ReactElement {
  const { members } = useSession();
  const coordinates = getProjectCoordinates(project);

  return (
    <Card w={{ md: 370 }}>
      <Stack>
        <Group justify="space-between">
          <Title order={2}>Details</Title>
          <Button variant="subtle" px="sm" m={-10} aria-label="Edit project" onClick={onEdit}>
            Edit
          </Button>
        </Group>
        <LabeledValue
          label="Assigned to"
          value={members.find(({ id }) => id === project.assigneeId)?.name ?? 'Unassigned'}
        />
        <LabeledValue label="Homeowner email" value={project.homeownerEmail ?? 'None'} />
        <LabeledValue
          label="Location"
          value={coordinates ? formatCoordinates(coordinates) : 'None'}
        />
        <LabeledValue label="Notes" value={project.notes || 'None'} />
      </Stack>
    </Card>
  );
}
