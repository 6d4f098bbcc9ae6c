import type { InviteMemberResponse } from '@levelmark/core';
import { Button, Card, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPlus } from '@mdi/js';
import { type ReactElement, useState } from 'react';

import { Icon } from '../../components/common/Icon';
import { QueryPlaceholder } from '../../components/common/QueryPlaceholder';
import { PageHeader } from '../../components/layout/PageHeader';
import { useListMembersQuery } from '../../services/api/membersApi';
import { InviteMemberModal } from './InviteMemberModal';
import { MemberTable } from './MemberTable';
import { PasswordLinkModal } from './PasswordLinkModal';

export function MembersPage(): ReactElement {
  const membersQuery = useListMembersQuery(undefined);
  const [isInviting, inviteModal] = useDisclosure();
  const [invitation, setInvitation] = useState<InviteMemberResponse>();

  return (
    <>
      <PageHeader title="Members" subtitle="Everyone who can sign in to the app and this site.">
        <Button leftSection={<Icon path={mdiPlus} />} onClick={inviteModal.open}>
          Invite member
        </Button>
      </PageHeader>
      {membersQuery.data ? (
        <Card p={4}>
          <MemberTable members={membersQuery.data} />
        </Card>
      ) : (
        <QueryPlaceholder query={membersQuery} subject="the members" />
      )}
      {membersQuery.data?.length === 1 && (
        <Text size="sm" c="dimmed" ta="center">
          You are the only member so far. Invite your office staff and field crew.
        </Text>
      )}
      {isInviting && <InviteMemberModal onInvited={setInvitation} onClose={inviteModal.close} />}
      {invitation && <PasswordLinkModal {...invitation} onClose={() => setInvitation(undefined)} />}
    </>
  );
}
