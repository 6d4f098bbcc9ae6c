import { LIMITS } from '@levelmark/core';
import { Group, NativeSelect, SegmentedControl, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import type { ReactElement } from 'react';
import { Icon } from '../../components/common/Icon';
import { useSession } from '../../services/SessionContext';
import { useProjectTableQuery } from './useProjectTableQuery';

const SEARCH_DELAY_MS = 200;
const SORT_OPTIONS = [
  { value: 'lastChange', label: 'Latest change' },
  { value: 'lastSurvey', label: 'Latest survey' },
  { value: 'clientName', label: 'Client, A to Z' },
];
const STATUS_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'deleted', label: 'Recently deleted' },
];

export function ProjectFilters(): ReactElement {
  const { members } = useSession();
  const [query, setParameter] = useProjectTableQuery();
  const setSearch = useDebouncedCallback(
    (text: string) => setParameter('search', text),
    SEARCH_DELAY_MS,
  );
  const assigneeOptions = [
    { value: '', label: 'Any assignee' },
    ...members.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <Group gap="sm">
      <TextInput
        type="search"
        flex="20 1 280px"
        aria-label="Search projects"
        placeholder="Search by client or address"
        leftSection={<Icon path={mdiMagnify} />}
        maxLength={LIMITS.nameLength}
        defaultValue={query.search}
        onChange={(event) => setSearch(event.currentTarget.value)}
      />
      <NativeSelect
        flex="1 1 170px"
        aria-label="Filter by assignee"
        data={assigneeOptions}
        value={query.assigneeId ?? ''}
        onChange={(event) => setParameter('assigneeId', event.currentTarget.value)}
      />
      <NativeSelect
        flex="1 1 170px"
        aria-label="Sort by"
        data={SORT_OPTIONS}
        value={query.sort}
        onChange={(event) => setParameter('sort', event.currentTarget.value)}
      />
      <SegmentedControl
        flex="1 1 240px"
        aria-label="Status"
        data={STATUS_OPTIONS}
        value={query.status}
        onChange={(status) => setParameter('status', status)}
      />
    </Group>
  );
}
