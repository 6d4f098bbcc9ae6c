import { type Role, ROLE_LABELS, roleSchema } from '@levelmark/core';
import { Radio, Stack } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import type { ReactElement } from 'react';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  admin: 'Works on projects, and manages members and company settings.',
  office: 'Reviews projects, corrects drawings and shares reports.',
  field: 'Surveys houses with the app and shares reports.',
};

export function RoleInput(props: GetInputPropsReturnType): ReactElement {
  return (
    <Radio.Group label="Role" {...props}>
      <Stack gap="sm" mt={4}>
        {roleSchema.options.map((role) => (
          <Radio
            key={role}
            value={role}
            label={ROLE_LABELS[role]}
            description={ROLE_DESCRIPTIONS[role]}
          />
        ))}
      </Stack>
    </Radio.Group>
  );
}
