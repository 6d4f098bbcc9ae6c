import { ADD_LOCATION_TEXT, getProjectCoordinates, type ProjectContent } from '@levelmark/core';
import type { ReactElement } from 'react';

import { useSaveRecords } from '../../../services/hooks';
import { EmptyState } from '../../common/EmptyState';
import { Screen } from '../../layout/Screen';
import { LocationActions } from '../location/LocationActions';
import { SiteConditionsView } from './SiteConditionsView';

export function SiteConditionsPage({ content }: { content: ProjectContent }): ReactElement {
  const saveRecords = useSaveRecords();
  const { project } = content;
  const site = getProjectCoordinates(project);
  if (site) return <SiteConditionsView content={content} site={site} />;
  return (
    <Screen title="Site conditions" subtitle={project.clientName}>
      <EmptyState
        icon="map-marker-plus-outline"
        title={ADD_LOCATION_TEXT}
        message="Soil, rainfall and drought are looked up by the property’s coordinates."
      >
        <LocationActions
          isPrimary
          onChange={(coordinates) => saveRecords([{ ...project, ...coordinates }])}
        />
      </EmptyState>
    </Screen>
  );
}
