import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactElement } from 'react';

export function EmailInput(props: TextInputProps): ReactElement {
  return (
    <TextInput
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      spellCheck={false}
      {...props}
    />
  );
}
