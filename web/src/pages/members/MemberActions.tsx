import type { MemberAccount } from '@levelmark/core';
import { useDisclosure } from '@mantine/hooks';
import {
  mdiAccountCheckOutline,
  mdiAccountOffOutline,
  mdiLinkVariant,
  mdiPencilOutline,
} from '@mdi/js';
import type { ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '../../components/common/ActionMenu';
import { confirmAction } from '../../components/common/confirmAction';
import { showResultToast } from '../../components/common/toasts';
import {
  useCreatePasswordLinkMutation,
  useUpdateMemberMutation,
} from '../../services/api/membersApi';
import { EditMemberModal } from './EditMemberModal';
import { PasswordLinkModal } from './PasswordLinkModal';

export function MemberActions({ member }: { member: MemberAccount }): ReactElement {
  const { id, name } = member;
  const [isEditing, editModal] = useDisclosure();
  const [updateMember] = useUpdateMemberMutation();
  const [createPasswordLink, linkRequest] = useCreatePasswordLinkMutation();

  function confirmDeactivation(): void {
    confirmAction({
      title: `Deactivate ${name}?`,
      message:
        'They are signed out here at once, and on their devices at the next sync. Their projects and surveys stay, and you can reactivate them later.',
      confirmLabel: 'Deactivate',
      onConfirm: () =>
        showResultToast(updateMember({ id, active: false }), `${name} is deactivated`),
    });
  }

  const activeActions: MenuAction[] = [
    { label: 'Change name or role', icon: mdiPencilOutline, onSelect: editModal.open },
    {
      label: member.hasPassword ? 'Reset password' : 'New invitation link',
      icon: mdiLinkVariant,
      onSelect: () => showResultToast(createPasswordLink(id)),
    },
    {
      label: 'Deactivate',
      icon: mdiAccountOffOutline,
      isDestructive: true,
      onSelect: confirmDeactivation,
    },
  ];
  const reactivateAction: MenuAction = {
    label: 'Reactivate',
    icon: mdiAccountCheckOutline,
    onSelect: () => showResultToast(updateMember({ id, active: true }), `${name} is active again`),
  };

  return (
    <>
      <ActionMenu subject={name} actions={member.active ? activeActions : [reactivateAction]} />
      {isEditing && <EditMemberModal member={member} onClose={editModal.close} />}
      {linkRequest.data && (
        <PasswordLinkModal member={member} link={linkRequest.data} onClose={linkRequest.reset} />
      )}
    </>
  );
}
