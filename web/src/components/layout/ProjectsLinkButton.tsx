import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

export function ProjectsLinkButton(): ReactElement {
  return (
    <Button component={Link} to="/" variant="default">
      Back to projects
    </Button>
  );
}
