import { zodResolver } from '@hookform/resolvers/zod';
import { ACCESS_REMOVED_MESSAGE, signInRequestSchema } from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { COLORS } from '../../../constants/theme';
import { getErrorMessage, isConnectionError } from '../../../services/api/requestErrors';
import { useSessionState, useSignIn } from '../../../services/hooks';
import { Button } from '../../common/Button';
import { EMAIL_INPUT_PROPS, FormTextField } from '../../common/FormTextField';
import { IconButton } from '../../common/IconButton';
import { Notice } from '../../common/Notice';
import { AuthLayout } from './AuthLayout';

const OFFLINE_MESSAGE =
  'Signing in needs an internet connection. After that, the app works offline.';

function SessionEndNotice({ notice }: { notice: string }): ReactElement {
  if (notice !== ACCESS_REMOVED_MESSAGE) return <Notice tone="warning" message={notice} />;
  return <Notice tone="warning" title={notice} message="Your company admin can turn it back on." />;
}

export function SignInPage(): ReactElement {
  const navigation = useNavigation();
  const sessionState = useSessionState();
  const signIn = useSignIn();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setError, getValues, formState } = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit((request) =>
    signIn(request).catch((error: unknown) =>
      setError('root', {
        message: isConnectionError(error) ? OFFLINE_MESSAGE : getErrorMessage(error),
      }),
    ),
  );
  const errorMessage = formState.errors.root?.message;
  const notice = sessionState.status === 'signedOut' ? sessionState.notice : undefined;

  return (
    <AuthLayout
      title="Levelmark"
      message="Sign in with your company account"
      actions={
        <Button
          label="Sign in"
          isLoading={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      {errorMessage === undefined && notice !== undefined && <SessionEndNotice notice={notice} />}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        {...EMAIL_INPUT_PROPS}
        autoComplete="username"
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            color={COLORS.secondaryText}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <Button
        label="Forgot password"
        variant="link"
        onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
        style={styles.link}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end' },
});
