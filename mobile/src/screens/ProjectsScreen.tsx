import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ProjectsPage } from '../components/pages/projects/ProjectsPage';
import type { TabParamList } from '../navigation/types';

export function ProjectsScreen({
  route,
}: BottomTabScreenProps<TabParamList, 'Projects'>): ReactElement {
  return <ProjectsPage selectedProjectId={route.params?.projectId} />;
}
