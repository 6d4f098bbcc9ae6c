import { setPasswordRequestSchema } from '@levelmark/core';
import { Button, Stack } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { Link, useLocation, useNavigate } from 'react-router';

import { EmailInput } from '../../components/common/EmailInput';
import { ErrorAlert } from '../../components/common/ErrorAlert';
import { QueryPlaceholder } from '../../components/common/QueryPlaceholder';
import { showSuccessToast } from '../../components/common/toasts';
import { AuthLayout } from '../../components/layout/AuthLayout';
import { useGetPasswordLinkQuery, useSetPasswordMutation } from '../../services/api/accountApi';
import { hasErrorCode } from '../../services/api/requestErrors';
import { NewPasswordInput } from './NewPasswordInput';

/** The page of an invitation or reset link, whose token is the URL's fragment. */
export function SetPasswordPage(): ReactElement {
  const navigate = useNavigate();
  const token = useLocation().hash.slice(1);
  const linkQuery = useGetPasswordLinkQuery(token);
  const [setPassword, request] = useSetPasswordMutation();
  const form = useForm({
    initialValues: { password: '' },
    validate: schemaResolver(setPasswordRequestSchema.pick({ password: true }), { sync: true }),
  });

  const submitForm = form.onSubmit(async ({ password }) => {
    const { error } = await setPassword({ token, password });
    if (error) return;
    showSuccessToast('Your password is set. It also signs you in to the app.');
    await navigate('/', { replace: true });
  });

  if (hasErrorCode(linkQuery.error, 'link_expired')) {
    return (
      <AuthLayout
        title="This link no longer works"
        subtitle="It has expired or was already used. Request a new one, or ask your company’s admin."
      >
        <Button component={Link} to="/forgot-password" h={48}>
          Request a new link
        </Button>
      </AuthLayout>
    );
  }
  if (!linkQuery.currentData) {
    return (
      <AuthLayout title="Choose a password">
        <QueryPlaceholder query={linkQuery} subject="this link" />
      </AuthLayout>
    );
  }

  const { purpose, email, companyName } = linkQuery.currentData;
  return (
    <AuthLayout
      title={purpose === 'invitation' ? `Join ${companyName}` : 'Choose a new password'}
      subtitle="Your password signs you in here and in the Levelmark app."
    >
      <form noValidate onSubmit={submitForm}>
        <Stack>
          <ErrorAlert error={request.error} />
          <EmailInput readOnly variant="filled" autoComplete="username" value={email} />
          <NewPasswordInput autoFocus {...form.getInputProps('password')} />
          <Button type="submit" mt="xs" h={48} loading={request.isLoading}>
            Set password
          </Button>
        </Stack>
      </form>
    </AuthLayout>
  );
}
