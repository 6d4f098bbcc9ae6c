import { formatCount, LIMITS, type ProjectTableQuery } from '@levelmark/core';
import { Button, Card, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiHomeCityOutline, mdiMagnify, mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { PageControls } from '../../components/common/PageControls';
import { QueryPlaceholder } from '../../components/common/QueryPlaceholder';
import { PageHeader } from '../../components/layout/PageHeader';
import { useListProjectsQuery } from '../../services/api/recordsApi';
import { ProjectFilters } from './ProjectFilters';
import { ProjectModal } from './ProjectModal';
import { ProjectTable } from './ProjectTable';
import { useProjectTableQuery } from './useProjectTableQuery';

function EmptyTable({ query }: { query: ProjectTableQuery }): ReactElement {
  if (query.search !== '' || query.assigneeId !== undefined)
    return (
      <EmptyState
        icon={mdiMagnify}
        title="No matching projects"
        description="Check the spelling, or choose another assignee."
      />
    );
  if (query.status === 'deleted')
    return (
      <EmptyState
        icon={mdiTrashCanOutline}
        title="No deleted projects"
        description={`A deleted project can be restored here for ${LIMITS.deletedProjectDays} days.`}
      />
    );
  return (
    <EmptyState
      icon={mdiHomeCityOutline}
      title="No projects yet"
      description="Create one here and assign it to a technician, or start one in the app."
    />
  );
}

export function ProjectsPage(): ReactElement {
  const [query, setParameter] = useProjectTableQuery();
  const tableQuery = useListProjectsQuery(query);
  const [isCreating, createModal] = useDisclosure();
  const table = tableQuery.error ? undefined : tableQuery.data;
  const pageCount = Math.ceil((table?.totalCount ?? 0) / query.pageSize);

  return (
    <Stack>
      <PageHeader
        title="Projects"
        subtitle={table ? formatCount(table.totalCount, 'project') : 'Every job of your company'}
      >
        <Button leftSection={<Icon path={mdiPlus} />} onClick={createModal.open}>
          New project
        </Button>
      </PageHeader>
      <ProjectFilters />
      {table ? (
        <Card p={4}>
          {table.totalCount > 0 ? <ProjectTable rows={table.rows} /> : <EmptyTable query={query} />}
        </Card>
      ) : (
        <QueryPlaceholder query={tableQuery} subject="the projects" />
      )}
      <PageControls
        pageCount={pageCount}
        pageNumber={query.page}
        onChange={(page) => setParameter('page', String(page))}
      />
      {isCreating && <ProjectModal onClose={createModal.close} />}
    </Stack>
  );
}
