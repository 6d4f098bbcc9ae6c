import { signInRequestSchema } from '@levelmark/core';
import { Anchor, Button, PasswordInput, Stack } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { Link, useLocation, useNavigate } from 'react-router';
import { z } from 'zod';

import { EmailInput } from '../../components/common/EmailInput';
import { ErrorAlert } from '../../components/common/ErrorAlert';
import { AuthLayout } from '../../components/layout/AuthLayout';
import { useSignInMutation } from '../../services/api/accountApi';
import { useAppSelector } from '../../services/store';

const returnPathSchema = z.string().catch('/');

export function SignInPage(): ReactElement {
  const navigate = useNavigate();
  const returnPath = returnPathSchema.parse(useLocation().state);
  const notice = useAppSelector((state) => state.session.notice);
  const [signIn, request] = useSignInMutation();
  const form = useForm({
    initialValues: { email: '', password: '' },
    validate: schemaResolver(signInRequestSchema, { sync: true }),
  });

  const submitForm = form.onSubmit(async (values) => {
    const { error } = await signIn(values);
    if (!error) await navigate(returnPath, { replace: true });
  });

  return (
    <AuthLayout title="Sign in" subtitle="Use your company account.">
      <form noValidate onSubmit={submitForm}>
        <Stack>
          <ErrorAlert
            error={request.isUninitialized && notice ? { message: notice } : request.error}
          />
          <EmailInput autoFocus autoComplete="username" {...form.getInputProps('email')} />
          <PasswordInput
            label="Password"
            autoComplete="current-password"
            {...form.getInputProps('password')}
          />
          <Button type="submit" mt="xs" h={48} loading={request.isLoading}>
            Sign in
          </Button>
          <Anchor component={Link} to="/forgot-password" size="sm" ta="center">
            Forgot password
          </Anchor>
        </Stack>
      </form>
    </AuthLayout>
  );
}
