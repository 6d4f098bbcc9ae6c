import {
  createTombstone,
  describeConflict,
  type FieldDifference,
  type ProjectContent,
} from '@levelmark/core';
import { Button, Group, Stack, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { type Column, DataTable } from '../../../components/common/DataTable';
import { Notice } from '../../../components/common/Notice';
import { useSession } from '../../../services/SessionContext';
import { useAppDispatch, useAppSelector } from '../../../services/store';
import { keepCurrentVersion, restoreConflictCopy } from '../../../services/sync/conflicts';
import type { ConflictCopy } from '../../../services/sync/syncState';

interface ConflictVersionsProps {
  copy: ConflictCopy;
  projectContent: ProjectContent;
}

export function ConflictVersions({ copy, projectContent }: ConflictVersionsProps): ReactElement {
  const { record, rejectionMessage } = copy;
  const companyData = useSession();
  const dispatch = useAppDispatch();
  const stored = useAppSelector(({ sync }) => sync.storedRecords[record.projectId]?.[record.id]);
  const current = stored?.record ?? createTombstone(record);
  const { title, subtitle, explanation, keepLabel, differences } = describeConflict(
    current,
    record,
    {
      content: projectContent,
      companyData,
      units: companyData.company.units,
    },
  );

  function getAuthorName(memberId: string | undefined): string {
    return companyData.members.find(({ id }) => id === memberId)?.name ?? '–';
  }

  const authors = {
    label: 'Edited by',
    currentText: getAuthorName(stored?.updatedBy),
    copyText: getAuthorName(copy.updatedBy),
  };
  const columns: Column<FieldDifference>[] = [
    {
      header: 'Field',
      isHeaderHidden: true,
      widthPx: 100,
      renderCell: ({ label }) => (
        <Text size="sm" c="dimmed">
          {label}
        </Text>
      ),
    },
    { header: 'Current version', renderCell: ({ currentText }) => currentText },
    { header: 'Other version', renderCell: ({ copyText }) => copyText },
  ];

  return (
    <Stack gap="sm">
      <div>
        <Title order={3}>{title}</Title>
        <Text size="sm" c="dimmed">
          {subtitle}
        </Text>
      </div>
      {explanation && <Text>{explanation}</Text>}
      {rejectionMessage && <Notice tone="warning" message={rejectionMessage} />}
      <DataTable
        isCompact
        label={`Versions of ${title}`}
        columns={columns}
        rows={[authors, ...differences]}
        getRowKey={({ label }) => label}
      />
      <Group justify="flex-end" gap="sm">
        <Button variant="default" onClick={() => dispatch(restoreConflictCopy(copy))}>
          {record.deleted ? 'Delete anyway' : 'Use the other version'}
        </Button>
        <Button onClick={() => dispatch(keepCurrentVersion(copy))}>{keepLabel}</Button>
      </Group>
    </Stack>
  );
}
