import { Button, Card, Group, Skeleton, Stack } from '@mantine/core';
import { mdiCloudAlertOutline } from '@mdi/js';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../services/api/requestErrors';
import { EmptyState } from './EmptyState';

const SKELETON_ROW_COUNT = 5;

interface QueryPlaceholderProps {
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
  /** What is being loaded, as in "the members". */
  subject: string;
}

/** Stands in for the content of a query that is loading or has failed. */
export function QueryPlaceholder({ query, subject }: QueryPlaceholderProps): ReactElement {
  if (query.error) {
    return (
      <Card role="alert">
        <EmptyState
          icon={mdiCloudAlertOutline}
          title={`Could not load ${subject}`}
          description={getErrorMessage(query.error)}
          action={
            <Button variant="default" loading={query.isFetching} onClick={() => query.refetch()}>
              Try again
            </Button>
          }
        />
      </Card>
    );
  }
  return (
    <Card role="status" aria-label={`Loading ${subject}`}>
      <Stack gap="lg">
        {range(SKELETON_ROW_COUNT).map((index) => (
          <Group key={index}>
            <Skeleton w={40} h={40} />
            <Stack gap="xs" flex={1}>
              <Skeleton h={12} w="35%" />
              <Skeleton h={10} w="60%" />
            </Stack>
          </Group>
        ))}
      </Stack>
    </Card>
  );
}
