import { type ReactElement, useCallback } from 'react';

import { ProjectFormPage } from '../components/pages/projectForm/ProjectFormPage';
import type { ScreenProps } from '../navigation/types';

export function ProjectFormScreen({ route, navigation }: ScreenProps<'ProjectForm'>): ReactElement {
  const closeScreen = useCallback(() => navigation.goBack(), [navigation]);
  return <ProjectFormPage projectId={route.params.projectId} onEdited={closeScreen} />;
}
