import { type Member, updateMemberRequestSchema } from '@levelmark/core';
import { TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactElement } from 'react';

import { FormModal } from '../../components/common/FormModal';
import { useUpdateMemberMutation } from '../../services/api/membersApi';
import { RoleInput } from './RoleInput';

interface EditMemberModalProps {
  member: Member;
  onClose: () => void;
}

export function EditMemberModal({ member, onClose }: EditMemberModalProps): ReactElement {
  const [updateMember, request] = useUpdateMemberMutation();
  const form = useForm({
    initialValues: { name: member.name, role: member.role },
    validate: schemaResolver(updateMemberRequestSchema, { sync: true }),
  });

  const submitForm = form.onSubmit(async (values) => {
    const { error } = await updateMember({ id: member.id, ...values });
    if (!error) onClose();
  });

  return (
    <FormModal
      title="Change name or role"
      submitLabel="Save"
      isDirty={form.isDirty()}
      request={request}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        description={member.email}
        data-autofocus
        {...form.getInputProps('name')}
      />
      <RoleInput {...form.getInputProps('role')} />
    </FormModal>
  );
}
