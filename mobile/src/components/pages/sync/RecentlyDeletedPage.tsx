import { LIMITS } from '@levelmark/core';
import type { ReactElement } from 'react';

import { useReplicaSelector } from '../../../services/hooks';
import { selectDeletedSurveys } from '../../../services/store/deletedSurveySelectors';
import { selectDeletedProjects } from '../../../services/store/localWorkSelectors';
import { EmptyState } from '../../common/EmptyState';
import { Notice } from '../../common/Notice';
import { SectionTitle } from '../../common/SectionTitle';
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
      {deletedProjects.length > 0 && <SectionTitle>Projects</SectionTitle>}
      {deletedProjects.map((deletedProject) => (
        <DeletedProjectCard key={deletedProject.project.id} deletedProject={deletedProject} />
      ))}
      {deletedSurveys.length > 0 && <SectionTitle>Surveys</SectionTitle>}
      {deletedSurveys.map((deletedSurvey) => (
        <DeletedSurveyCard key={deletedSurvey.survey.id} {...deletedSurvey} />
      ))}
    </Screen>
  );
}
