import {
  type InviteMemberRequest,
  inviteMemberRequestSchema,
  type InviteMemberResponse,
} from '@levelmark/core';
import { TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactElement } from 'react';

import { EmailInput } from '../../components/common/EmailInput';
import { FormModal } from '../../components/common/FormModal';
import { useInviteMemberMutation } from '../../services/api/membersApi';
import { RoleInput } from './RoleInput';

interface InviteMemberModalProps {
  onInvited: (invitation: InviteMemberResponse) => void;
  onClose: () => void;
}

export function InviteMemberModal({ onInvited, onClose }: InviteMemberModalProps): ReactElement {
  const [inviteMember, request] = useInviteMemberMutation();
  const form = useForm<InviteMemberRequest>({
    initialValues: { name: '', email: '', role: 'field' },
    validate: schemaResolver(inviteMemberRequestSchema, { sync: true }),
  });

  const submitForm = form.onSubmit(async (values) => {
    const { data: invitation } = await inviteMember(values);
    if (!invitation) return;
    onClose();
    onInvited(invitation);
  });

  return (
    <FormModal
      title="Invite member"
      submitLabel="Invite"
      isDirty={form.isDirty()}
      request={request}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        description="Reports name the technician this way."
        data-autofocus
        {...form.getInputProps('name')}
      />
      <EmailInput {...form.getInputProps('email')} />
      <RoleInput {...form.getInputProps('role')} />
    </FormModal>
  );
}
