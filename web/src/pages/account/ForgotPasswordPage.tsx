import { forgotPasswordRequestSchema } from '@levelmark/core';
import { Anchor, Button, Stack } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { EmailInput } from '../../components/common/EmailInput';
import { ErrorAlert } from '../../components/common/ErrorAlert';
import { AuthLayout } from '../../components/layout/AuthLayout';
import { useRequestPasswordResetMutation } from '../../services/api/accountApi';

export function ForgotPasswordPage(): ReactElement {
  const [requestPasswordReset, request] = useRequestPasswordResetMutation();
  const form = useForm({
    initialValues: { email: '' },
    validate: schemaResolver(forgotPasswordRequestSchema, { sync: true }),
  });

  if (request.isSuccess) {
    return (
      <AuthLayout
        title="Check your email"
        subtitle={`If ${form.values.email.trim()} has an account, a link to choose a new password is on its way.`}
      >
        <Button component={Link} to="/sign-in" variant="default" h={48}>
          Back to sign in
        </Button>
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title="Forgot password" subtitle="We will email you a link to choose a new one.">
      <form noValidate onSubmit={form.onSubmit((values) => requestPasswordReset(values))}>
        <Stack>
          <ErrorAlert error={request.error} />
          <EmailInput autoFocus autoComplete="username" {...form.getInputProps('email')} />
          <Button type="submit" mt="xs" h={48} loading={request.isLoading}>
            Send link
          </Button>
          <Anchor component={Link} to="/sign-in" size="sm" ta="center">
            Back to sign in
          </Anchor>
        </Stack>
      </form>
    </AuthLayout>
  );
}
