import { changePasswordRequestSchema } from '@levelmark/core';
import { Button, Card, PasswordInput, Stack } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactElement } from 'react';

import { EmailInput } from '../../components/common/EmailInput';
import { ErrorAlert } from '../../components/common/ErrorAlert';
import { showSuccessToast } from '../../components/common/toasts';
import { PageHeader } from '../../components/layout/PageHeader';
import { useChangePasswordMutation } from '../../services/api/accountApi';
import { useSession } from '../../services/SessionContext';
import { NewPasswordInput } from './NewPasswordInput';

export function ChangePasswordPage(): ReactElement {
  const { member } = useSession();
  const [changePassword, request] = useChangePasswordMutation();
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    validate: schemaResolver(changePasswordRequestSchema, { sync: true }),
  });

  const submitForm = form.onSubmit(async (values) => {
    const { error } = await changePassword(values);
    if (error) return;
    form.reset();
    showSuccessToast('Password changed');
  });

  return (
    <Stack maw={480} mx="auto" gap="lg">
      <PageHeader
        title="Change password"
        subtitle="Your other browsers and devices will be signed out."
      />
      <Card component="form" noValidate onSubmit={submitForm}>
        <Stack>
          <EmailInput readOnly variant="filled" autoComplete="username" value={member.email} />
          <PasswordInput
            label="Current password"
            autoComplete="current-password"
            {...form.getInputProps('currentPassword')}
          />
          <NewPasswordInput {...form.getInputProps('newPassword')} />
          <ErrorAlert error={request.error} />
          <Button type="submit" mt="xs" loading={request.isLoading}>
            Change password
          </Button>
        </Stack>
      </Card>
    </Stack>
  );
}
