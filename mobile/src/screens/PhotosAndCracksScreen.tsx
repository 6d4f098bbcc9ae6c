import type { ReactElement } from 'react';

import { ProjectContentLoader } from '../components/layout/ProjectContentLoader';
import { PhotosAndCracksPage } from '../components/pages/photos/PhotosAndCracksPage';
import type { ScreenProps } from '../navigation/types';

export function PhotosAndCracksScreen({ route }: ScreenProps<'PhotosAndCracks'>): ReactElement {
  return (
    <ProjectContentLoader projectId={route.params.projectId} title="Photos and cracks">
      {(projectContent) => <PhotosAndCracksPage projectContent={projectContent} />}
    </ProjectContentLoader>
  );
}
