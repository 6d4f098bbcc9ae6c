import { zodResolver } from '@hookform/resolvers/zod';
import { forgotPasswordRequestSchema } from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../services/api/requestErrors';
import { useServices } from '../../../services/hooks';
import { Button } from '../../common/Button';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../common/FormTextField';
import { Notice } from '../../common/Notice';
import { AuthLayout } from './AuthLayout';

export function ForgotPasswordPage({ email }: { email: string }): ReactElement {
  const navigation = useNavigation();
  const { httpClient } = useServices();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(forgotPasswordRequestSchema),
    defaultValues: { email },
  });
  const { errors, isSubmitting, isSubmitSuccessful } = formState;

  const submitForm = handleSubmit((request) =>
    httpClient
      .post('/auth/forgot-password', request)
      .catch((error: unknown) => setError('root', { message: getErrorMessage(error) })),
  );
  const backButton = (
    <Button label="Back to sign in" variant="outlined" onPress={() => navigation.goBack()} />
  );

  if (isSubmitSuccessful) {
    return (
      <AuthLayout
        title="Check your email"
        message="If that address has an account, a link to set a new password is on its way. If nothing arrives, your company admin can give you one."
        actions={backButton}
      />
    );
  }
  return (
    <AuthLayout
      title="Forgot password"
      message="We’ll email you a link to set a new one."
      actions={
        <>
          <Button label="Send link" isLoading={isSubmitting} onPress={() => void submitForm()} />
          {backButton}
        </>
      }
    >
      {errors.root?.message !== undefined && <Notice tone="danger" message={errors.root.message} />}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        {...EMAIL_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
    </AuthLayout>
  );
}
