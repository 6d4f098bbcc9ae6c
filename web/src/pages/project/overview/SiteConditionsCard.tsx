import {
  ADD_LOCATION_TEXT,
  describeSiteFigure,
  findLatestSiteConditions,
  findSurveySiteConditions,
  formatTimestamp,
  getProjectCoordinates,
  SITE_DATA_CREDITS,
  SITE_SOURCES,
  type SiteHistory,
  type SiteSource,
  type Survey,
} from '@levelmark/core';
import { Card, Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import {
  mdiLayersOutline,
  mdiMapMarkerOutline,
  mdiWeatherPouring,
  mdiWhiteBalanceSunny,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { IconTile } from '../../../components/common/IconTile';
import { ItemSummary } from '../../../components/common/ItemSummary';
import { useSession } from '../../../services/SessionContext';

const SOURCE_ICONS: Record<SiteSource, string> = {
  rainfall: mdiWeatherPouring,
  soil: mdiLayersOutline,
  drought: mdiWhiteBalanceSunny,
};

interface SiteConditionsCardProps {
  history: SiteHistory;
  /** An earlier survey, whose conditions replace the latest ones. */
  survey: Survey | undefined;
}

function SourceFigure({
  history,
  survey,
  source,
}: SiteConditionsCardProps & { source: SiteSource }): ReactElement {
  const { company } = useSession();
  const conditions = survey
    ? findSurveySiteConditions(history, survey)
    : findLatestSiteConditions(history, source);
  const { title, value, detail, sourceName } = describeSiteFigure(
    source,
    conditions,
    company.units,
  );

  return (
    <Group gap="sm" wrap="nowrap" align="flex-start">
      <IconTile path={SOURCE_ICONS[source]} />
      <div>
        <Text size="xs" c="dimmed">
          {title}
        </Text>
        <Text fw={500}>{value}</Text>
        <Text size="sm">{detail}</Text>
        <Text size="xs" c="dimmed" mt={4}>
          {conditions
            ? `${sourceName}, as of ${formatTimestamp(conditions.fetchedAt)}`
            : 'Open Site conditions in the app to fetch it.'}
        </Text>
      </div>
    </Group>
  );
}

export function SiteConditionsCard({ history, survey }: SiteConditionsCardProps): ReactElement {
  return (
    <Card>
      <Stack>
        <Title order={2}>Site conditions</Title>
        {getProjectCoordinates(history.project) ? (
          <>
            <SimpleGrid cols={{ base: 1, lg: 3 }}>
              {SITE_SOURCES.map((source) => (
                <SourceFigure key={source} history={history} survey={survey} source={source} />
              ))}
            </SimpleGrid>
            <Text size="xs" c="dimmed">
              {SITE_DATA_CREDITS.join(' ')}
            </Text>
          </>
        ) : (
          <ItemSummary
            leading={<IconTile path={mdiMapMarkerOutline} />}
            title={ADD_LOCATION_TEXT}
            subtitle="Rainfall, soil and drought need coordinates. Edit the project to add them."
          />
        )}
      </Stack>
    </Card>
  );
}
