import { Button, Card } from '@mantine/core';
import type { ComponentProps, ReactElement } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../../components/common/EmptyState';
import { useSurveyContext } from './projectContext';

/** Stands in for floor readings, and leads to the wall profiles of a survey that has some. */
export function NoReadingsCard(
  props: Omit<ComponentProps<typeof EmptyState>, 'action'>,
): ReactElement {
  const { survey, wallProfiles } = useSurveyContext().content;
  const wallsLink = (
    <Button component={Link} to={`../walls?survey=${survey.id}`} variant="default">
      See the wall profiles
    </Button>
  );
  return (
    <Card>
      <EmptyState {...props} action={wallProfiles.length > 0 && wallsLink} />
    </Card>
  );
}
