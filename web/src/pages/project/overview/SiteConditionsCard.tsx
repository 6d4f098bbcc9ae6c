import {
  ADD_LOCATION_TEXT,
  findSurveySiteConditions,
  formatCalendarDate,
  formatTimestamp,
  getProjectCoordinates,
  listSiteConditions,
  listSiteValues,
  SITE_DATA_CREDITS,
} from '@levelmark/core';
import { Button, Card, Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { mdiMapMarkerOutline, mdiRefresh } from '@mdi/js';
import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../../../components/common/Icon';
import { Notice } from '../../../components/common/Notice';
import { getErrorMessage } from '../../../services/api/requestErrors';
import { useProjectContext } from '../projectContext';
import { SourceFigure } from './SourceFigure';

interface CardFrameProps {
  subtitle: string;
  action: ReactNode;
  children?: ReactNode;
}

function CardFrame({ subtitle, action, children }: CardFrameProps): ReactElement {
  return (
    <Card component="section" aria-label="Site conditions">
      <Stack>
        <Group gap="sm">
          <Stack gap={0} flex="1 1 160px">
            <Title order={2}>Site conditions</Title>
            <Text role="status" textWrap="balance" size="sm" c="dimmed">
              {subtitle}
            </Text>
          </Stack>
          {action}
        </Group>
        {children}
      </Stack>
    </Card>
  );
}

export function SiteConditionsCard({ onAddLocation }: { onAddLocation: () => void }): ReactElement {
  const { projectContent, content, siteFetch } = useProjectContext();
  const { isLoading, error, refreshConditions } = siteFetch;

  if (!getProjectCoordinates(projectContent.project))
    return (
      <CardFrame
        subtitle="Rainfall, soil and drought need the house’s location."
        action={
          <Button
            variant="default"
            leftSection={<Icon path={mdiMapMarkerOutline} />}
            onClick={onAddLocation}
          >
            {ADD_LOCATION_TEXT}
          </Button>
        }
      />
    );

  const earlierSurvey = content === projectContent.surveys.at(-1) ? undefined : content?.survey;
  const records = earlierSurvey
    ? compact([findSurveySiteConditions(projectContent, earlierSurvey)])
    : listSiteConditions(projectContent);
  const hasFailed = error !== undefined && !earlierSurvey;

  function describeFetch(): string {
    if (isLoading) return 'Looking up soil and weather…';
    if (!records[0]) return 'Rainfall, soil and drought in the area';
    const fetchedText = `Fetched ${formatTimestamp(records[0].fetchedAt, 'MMM d, yyyy, h:mm a')}`;
    return earlierSurvey
      ? `For the survey of ${formatCalendarDate(earlierSurvey.date)} · ${fetchedText}`
      : fetchedText;
  }

  const refreshButton = (
    <Button
      variant="default"
      leftSection={<Icon path={mdiRefresh} />}
      loading={isLoading}
      onClick={() => void refreshConditions()}
    >
      Refresh
    </Button>
  );

  return (
    <CardFrame subtitle={describeFetch()} action={!earlierSurvey && refreshButton}>
      {hasFailed && <Notice tone="warning" message={getErrorMessage(error)} />}
      <SimpleGrid cols={{ base: 1, lg: 3 }}>
        {listSiteValues(records).map((value) => (
          <SourceFigure
            key={value.source}
            {...value}
            isStale={value.isStale || hasFailed}
            isLoading={isLoading}
          />
        ))}
      </SimpleGrid>
      <Text size="xs" c="dimmed">
        {SITE_DATA_CREDITS.join(' ')}
      </Text>
    </CardFrame>
  );
}
