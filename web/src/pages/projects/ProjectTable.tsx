import { formatCalendarDate, formatElapsedTime, type ProjectTableRow } from '@levelmark/core';
import { Anchor, Badge, Text } from '@mantine/core';
import { mdiHomeOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { type Column, DataTable } from '../../components/common/DataTable';
import { IconTile } from '../../components/common/IconTile';
import { ItemSummary } from '../../components/common/ItemSummary';
import { useSession } from '../../services/SessionContext';
import { useAppSelector } from '../../services/store';
import { useNowMs } from '../../services/useNowMs';
import { ProjectActions } from './ProjectActions';
import classes from './ProjectTable.module.css';

function formatLastSurvey({ lastSurveyDate }: ProjectTableRow): string {
  return lastSurveyDate === null ? 'No survey' : formatCalendarDate(lastSurveyDate);
}

export function ProjectTable({ rows }: { rows: readonly ProjectTableRow[] }): ReactElement {
  const { members } = useSession();
  const conflictCopies = useAppSelector((state) => state.sync.conflictCopies);
  const nowMs = useNowMs();

  function formatAssignee({ project }: ProjectTableRow): string {
    return members.find(({ id }) => id === project.assigneeId)?.name ?? 'Unassigned';
  }

  function renderClient(row: ProjectTableRow): ReactElement {
    const { id, clientName, address, deleted } = row.project;
    const link = (
      <Anchor component={Link} to={`/projects/${id}`} inherit c="brand" className={classes.rowLink}>
        {clientName}
      </Anchor>
    );
    return (
      <ItemSummary
        leading={<IconTile path={mdiHomeOutline} />}
        title={deleted ? clientName : link}
        subtitle={address || 'No address'}
      >
        <Text hiddenFrom="sm" size="xs" c="dimmed">
          {formatAssignee(row)} · {formatLastSurvey(row)}
        </Text>
        {conflictCopies.some(({ record }) => record.projectId === id) && (
          <Badge color="danger">Conflict</Badge>
        )}
      </ItemSummary>
    );
  }

  const columns: Column<ProjectTableRow>[] = [
    { header: 'Client', renderCell: renderClient },
    { header: 'Assignee', visibleFrom: 'sm', widthPx: 190, renderCell: formatAssignee },
    { header: 'Last survey', visibleFrom: 'sm', widthPx: 140, renderCell: formatLastSurvey },
    {
      header: 'Surveys',
      visibleFrom: 'md',
      widthPx: 100,
      renderCell: ({ surveyCount }) => surveyCount,
    },
    {
      header: 'Details changed',
      visibleFrom: 'md',
      widthPx: 150,
      renderCell: ({ project }) => formatElapsedTime(project.updatedAt, nowMs),
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      align: 'right',
      widthPx: 76,
      renderCell: ({ project, version, cursor }) => (
        <ProjectActions
          project={project}
          version={version}
          seenVersions={{ index: cursor, content: cursor }}
        />
      ),
    },
  ];

  return (
    <DataTable
      label="Projects"
      columns={columns}
      rows={rows}
      getRowKey={({ project }) => project.id}
    />
  );
}
