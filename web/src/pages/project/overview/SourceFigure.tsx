import {
  describeSiteFigure,
  formatTimestamp,
  type SiteSource,
  type SiteValue,
} from '@levelmark/core';
import { Badge, Group, Skeleton, Stack, Text } from '@mantine/core';
import { mdiLayersOutline, mdiWeatherPouring, mdiWhiteBalanceSunny } from '@mdi/js';
import type { ReactElement } from 'react';
import { IconTile } from '../../../components/common/IconTile';
import { useSession } from '../../../services/SessionContext';

const SOURCE_ICONS: Record<SiteSource, string> = {
  rainfall: mdiWeatherPouring,
  soil: mdiLayersOutline,
  drought: mdiWhiteBalanceSunny,
};

export function SourceFigure(props: SiteValue & { isLoading: boolean }): ReactElement {
  const { source, conditions, isStale, unavailableReason, isLoading } = props;
  const figure = describeSiteFigure(source, conditions, useSession().company.units);

  return (
    <Group role="group" aria-label={figure.title} gap="sm" wrap="nowrap" align="flex-start">
      <IconTile path={SOURCE_ICONS[source]} />
      <Stack gap={0} flex={1}>
        <Text size="xs" c="dimmed">
          {figure.title} · {figure.sourceName}
        </Text>
        {isLoading && !conditions ? (
          <>
            <Skeleton h={14} w="50%" mt={6} />
            <Skeleton h={10} w="80%" mt={10} />
          </>
        ) : (
          <>
            <Text fw={500} lh={1.3} my={2}>
              {figure.value}
            </Text>
            <Text size="sm">{conditions ? figure.detail : unavailableReason}</Text>
          </>
        )}
        {conditions && isStale && (
          <Badge color="warning" mt={4}>
            as of {formatTimestamp(conditions.fetchedAt)}
          </Badge>
        )}
      </Stack>
    </Group>
  );
}
