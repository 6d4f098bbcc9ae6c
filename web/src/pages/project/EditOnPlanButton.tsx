import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useSurveyContext } from './projectContext';

interface EditOnPlanButtonProps {
  recordId: string;
  subject: string;
}

/** Opens the plan editor with the record selected. */
export function EditOnPlanButton({ recordId, subject }: EditOnPlanButtonProps): ReactElement {
  const { survey } = useSurveyContext().content;
  return (
    <Button
      component={Link}
      to={`../plan?survey=${survey.id}&select=${recordId}`}
      variant="subtle"
      px="sm"
      flex="none"
      aria-label={`Edit ${subject}`}
    >
      Edit
    </Button>
  );
}
