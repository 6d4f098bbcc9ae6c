import { MIN_PASSWORD_LENGTH } from '@levelmark/core';
import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import type { ReactElement } from 'react';

export function NewPasswordInput(props: PasswordInputProps): ReactElement {
  return (
    <PasswordInput
      label="New password"
      description={props.error ? undefined : `At least ${MIN_PASSWORD_LENGTH} characters`}
      autoComplete="new-password"
      {...props}
    />
  );
}
