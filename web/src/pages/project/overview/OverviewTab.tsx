import { formatCoordinates, getProjectCoordinates } from '@levelmark/core';
import { Card, Flex, Stack, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { LabeledValue } from '../../../components/common/LabeledValue';
import { useSession } from '../../../services/SessionContext';
import { useProjectContext } from '../projectContext';
import { DeletedSurveysCard } from './DeletedSurveysCard';
import { SiteConditionsCard } from './SiteConditionsCard';
import { SurveyCard } from './SurveyCard';

export function OverviewTab(): ReactElement {
  const { members } = useSession();
  const { projectContent, content } = useProjectContext();
  const { project, surveys } = projectContent;
  const coordinates = getProjectCoordinates(project);

  return (
    <Flex direction={{ base: 'column', md: 'row' }} align={{ md: 'flex-start' }} gap="sm">
      <Stack gap="sm" flex={1}>
        {surveys.toReversed().map((content) => (
          <SurveyCard key={content.survey.id} content={content} />
        ))}
        <SiteConditionsCard
          history={projectContent}
          survey={content === surveys.at(-1) ? undefined : content?.survey}
        />
        <DeletedSurveysCard projectId={project.id} />
      </Stack>
      <Card w={{ md: 370 }}>
        <Stack>
          <Title order={2}>Details</Title>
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
    </Flex>
  );
}
