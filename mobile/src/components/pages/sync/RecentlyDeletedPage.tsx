import { LIMITS } from '@levelmark/core';
import type { ReactElement } from 'react';

import { useReplicaSelector } from '../../../services/hooks';
import { selectDeletedSurveys } from '../../../services/store/deletedSurveySelectors';
import { selectDeletedProjects } from '../../../services/store/localWorkSelectors';
import { EmptyState } from '../../common/EmptyState';
import { Notice } from '../../common/Notice';
import { Section } from '../../common/Section';
import { useNowMs } from '../../common/useNowMs';
import { Screen } from '../../layout/Screen';
import { DeletedProjectCard } from './DeletedProjectCard';
import { DeletedSurveyCard } from './DeletedSurveyCard';

const RETENTION_MESSAGE = `Deleted projects and surveys can be restored here for ${LIMITS.deletedProjectDays} days. After that a project is erased, with its photos and reports.`;

export function RecentlyDeletedPage(): ReactElement {
  const nowMs = useNowMs();
  const deletedProjects = useReplicaSelector(selectDeletedProjects);
  const deletedSurveys = useReplicaSelector((state) => selectDeletedSurveys(state, nowMs));
  return (
    <Screen title="Recently deleted">
      {deletedProjects.length + deletedSurveys.length === 0 ? (
        <EmptyState
          icon="delete-empty-outline"
          title="Nothing deleted"
          message={RETENTION_MESSAGE}
        />
      ) : (
        <Notice message={RETENTION_MESSAGE} />
      )}
      {deletedProjects.length > 0 && (
        <Section title="Projects">
          {deletedProjects.map((deletedProject) => (
            <DeletedProjectCard key={deletedProject.project.id} deletedProject={deletedProject} />
          ))}
        </Section>
      )}
      {deletedSurveys.length > 0 && (
        <Section title="Surveys">
          {deletedSurveys.map((deletedSurvey) => (
            <DeletedSurveyCard key={deletedSurvey.survey.id} {...deletedSurvey} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
