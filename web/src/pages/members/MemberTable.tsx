import { formatElapsedTime, type MemberAccount, ROLE_LABELS } from '@levelmark/core';
import { Avatar, Badge, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { type Column, DataTable } from '../../components/common/DataTable';
import { ItemSummary } from '../../components/common/ItemSummary';
import { useNowMs } from '../../services/useNowMs';
import { MemberActions } from './MemberActions';

function StatusBadge({ member }: { member: MemberAccount }): ReactElement {
  if (!member.active) return <Badge color="neutral">Deactivated</Badge>;
  if (!member.hasPassword) return <Badge color="warning">Invited</Badge>;
  return <Badge color="success">Active</Badge>;
}

export function MemberTable({ members }: { members: readonly MemberAccount[] }): ReactElement {
  const nowMs = useNowMs();

  function formatLastSync({ lastSyncAt }: MemberAccount): string {
    return lastSyncAt === null ? 'Never' : formatElapsedTime(lastSyncAt, nowMs);
  }

  const columns: Column<MemberAccount>[] = [
    {
      header: 'Member',
      renderCell: (member) => (
        <ItemSummary
          leading={<Avatar name={member.name} color={member.active ? 'brand' : 'neutral'} />}
          title={member.name}
          subtitle={member.email}
        >
          <Group hiddenFrom="sm" gap="xs" mt={4}>
            <StatusBadge member={member} />
            <Text size="xs" c="dimmed">
              {ROLE_LABELS[member.role]} · Last sync: {formatLastSync(member)}
            </Text>
          </Group>
        </ItemSummary>
      ),
    },
    {
      header: 'Role',
      visibleFrom: 'sm',
      widthPx: 150,
      renderCell: ({ role }) => ROLE_LABELS[role],
    },
    {
      header: 'Status',
      visibleFrom: 'sm',
      widthPx: 130,
      renderCell: (member) => <StatusBadge member={member} />,
    },
    { header: 'Last sync', visibleFrom: 'sm', widthPx: 140, renderCell: formatLastSync },
    {
      header: 'Actions',
      isHeaderHidden: true,
      widthPx: 76,
      renderCell: (member) => <MemberActions member={member} />,
    },
  ];
  return <DataTable label="Members" columns={columns} rows={members} getRowKey={({ id }) => id} />;
}
