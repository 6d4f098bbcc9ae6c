import {
  type Coordinates,
  findSurveySiteConditions,
  formatCalendarDate,
  formatCoordinates,
  formatTimestamp,
  listSiteConditions,
  type ProjectContent,
  SITE_DATA_CREDITS,
} from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { useSiteConditionsRefresh, useSyncStatus } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { ListRow } from '../../common/ListRow';
import { LoadingState } from '../../common/LoadingState';
import { Notice } from '../../common/Notice';
import { OptionSheet } from '../../common/OptionSheet';
import { RowGroup } from '../../common/RowGroup';
import { Screen } from '../../layout/Screen';
import { useCanFitThreeColumns } from '../../layout/useCanFitThreeColumns';
import { SiteCards } from './SiteCards';

const LATEST_OPTION = { value: '', label: 'Latest conditions' };

interface SiteConditionsViewProps {
  content: ProjectContent;
  site: Coordinates;
}

export function SiteConditionsView({ content, site }: SiteConditionsViewProps): ReactElement {
  const { project, surveys } = content;
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  const { isRefreshing, errorMessage, refreshConditions } = useSiteConditionsRefresh(
    project.id,
    site,
  );
  const hasColumns = useCanFitThreeColumns();
  const [surveyId, setSurveyId] = useState(LATEST_OPTION.value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const surveyOptions = surveys
    .map(({ survey }) => ({
      survey,
      value: survey.id,
      label: `${survey.areaName} survey, ${formatCalendarDate(survey.date)}`,
    }))
    .reverse();
  const surveyOption = surveyOptions.find(({ value }) => value === surveyId);
  const records = surveyOption
    ? compact([findSurveySiteConditions(content, surveyOption.survey)])
    : listSiteConditions(content);
  const [shownRecord] = records;
  const warning = isOnline ? errorMessage : 'You’re offline. Connect to the internet to refresh.';

  const showRefreshedConditions = (): void => {
    setSurveyId(LATEST_OPTION.value);
    refreshConditions();
  };

  return (
    <Screen
      title="Site conditions"
      subtitle={project.clientName}
      isFullWidth={hasColumns}
      footer={
        <Button
          label="Refresh"
          icon="refresh"
          variant="outlined"
          isLoading={isRefreshing}
          isDisabled={!isOnline}
          onPress={showRefreshedConditions}
        />
      }
    >
      {warning !== undefined && (
        <Notice tone="warning" icon="cloud-off-outline" message={warning} />
      )}
      <RowGroup>
        {shownRecord && (
          <ListRow
            icon="calendar-clock-outline"
            title={(surveyOption ?? LATEST_OPTION).label}
            subtitle={`Fetched ${formatTimestamp(shownRecord.fetchedAt, 'MMM d, yyyy, h:mm a')}`}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        <ListRow
          icon="map-marker-outline"
          title={formatCoordinates(site)}
          subtitle={project.address}
          onPress={() => navigation.navigate('ProjectForm', { projectId: project.id })}
        />
      </RowGroup>
      {isRefreshing && !shownRecord ? (
        <LoadingState message="Looking up soil and weather" />
      ) : (
        <SiteCards
          isSideBySide={hasColumns}
          records={records}
          isStale={!surveyOption && warning !== undefined}
        />
      )}
      <AppText variant="caption">
        These figures describe the area, not the lot. {SITE_DATA_CREDITS.join(' ')}
      </AppText>
      {isPickerOpen && (
        <OptionSheet
          title="Show conditions for"
          options={[LATEST_OPTION, ...surveyOptions]}
          value={surveyId}
          onChange={setSurveyId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
