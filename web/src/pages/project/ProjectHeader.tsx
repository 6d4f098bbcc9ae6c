import { formatSurveyLabel } from '@levelmark/core';
import { Box, Flex, NativeSelect } from '@mantine/core';
import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { PageHeader } from '../../components/layout/PageHeader';
import { ProjectActions } from '../projects/ProjectActions';
import type { ProjectContext } from './projectContext';
import { SaveStatus } from './SaveStatus';

type ProjectHeaderProps = Pick<ProjectContext, 'projectContent' | 'projectVersion' | 'content'>;

export function ProjectHeader({
  projectContent,
  projectVersion,
  content,
}: ProjectHeaderProps): ReactElement {
  const [, setSearchParams] = useSearchParams();
  const { project, surveys } = projectContent;
  const surveyOptions = surveys
    .toReversed()
    .map(({ survey }) => ({ value: survey.id, label: formatSurveyLabel(survey) }));

  return (
    <Flex direction={{ base: 'column', sm: 'row' }} align={{ sm: 'center' }} gap="xs">
      <Box flex={1}>
        <PageHeader title={project.clientName} subtitle={project.address || 'No address'}>
          <SaveStatus />
          <ProjectActions project={project} version={projectVersion} />
        </PageHeader>
      </Box>
      {content && (
        <NativeSelect
          aria-label="Survey"
          w={{ sm: 260 }}
          data={surveyOptions}
          value={content.survey.id}
          onChange={(event) => setSearchParams({ survey: event.currentTarget.value })}
        />
      )}
    </Flex>
  );
}
