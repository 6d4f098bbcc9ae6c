import { Flex, Stack } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { ProjectModal, type ProjectModalProps } from '../../projects/ProjectModal';
import { useProjectContext } from '../projectContext';
import { DeletedSurveysCard } from './DeletedSurveysCard';
import { DetailsCard } from './DetailsCard';
import { SiteConditionsCard } from './SiteConditionsCard';
import { SurveyCard } from './SurveyCard';

export function OverviewTab(): ReactElement {
  const { projectContent, projectVersion } = useProjectContext();
  const { project, surveys } = projectContent;
  const [modalProps, setModalProps] = useState<Omit<ProjectModalProps, 'onClose'>>();
  const edited = { project, version: projectVersion };

  return (
    <Flex direction={{ base: 'column', md: 'row' }} align={{ md: 'flex-start' }} gap="sm">
      <Stack gap="sm" flex={1}>
        {surveys.toReversed().map((content) => (
          <SurveyCard key={content.survey.id} content={content} />
        ))}
        <SiteConditionsCard
          onAddLocation={() => setModalProps({ edited, focusedField: 'coordinates' })}
        />
        <DeletedSurveysCard projectId={project.id} />
      </Stack>
      <DetailsCard project={project} onEdit={() => setModalProps({ edited })} />
      {modalProps && <ProjectModal {...modalProps} onClose={() => setModalProps(undefined)} />}
    </Flex>
  );
}
