import {
  attachUnderlay,
  getUnderlayImage,
  hasSeriesReadings,
  type Media,
  type ProjectContent,
  removeUnderlay,
  type SurveyContent,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '../../common/ActionSheet';
import { useSurveyEditor } from '../workspace/useSurveyEditor';
import { ImportStep } from './ImportStep';
import { listSourceActions } from './sourceActions';
import { UnderlayEditor } from './UnderlayEditor';
import { UnderlayImageLoader } from './UnderlayImageLoader';
import { useUnderlayImport } from './useUnderlayImport';

interface UnderlayPageProps {
  content: SurveyContent;
  projectContent: ProjectContent;
}

export function UnderlayPage({ content, projectContent }: UnderlayPageProps): ReactElement {
  const { plan, survey } = content;
  const { underlay } = plan;
  const { saveEdit } = useSurveyEditor(content);
  const [isSheetOpen, setIsSheetOpen] = useState(!underlay);
  const openSheet = (): void => setIsSheetOpen(true);

  const saveUnderlay = (media: Media): void => {
    saveEdit([media, attachUnderlay(plan, getUnderlayImage(media))]);
  };
  const underlayImport = useUnderlayImport(survey, saveUnderlay);
  const sourceActions = listSourceActions(
    underlayImport.importFromSource,
    underlay && (() => saveEdit([removeUnderlay(plan)])),
  );

  return (
    <>
      {underlay && underlayImport.state.status === 'idle' ? (
        <UnderlayImageLoader
          media={projectContent.media.find(({ id }) => id === underlay.mediaId)}
          onChooseSource={openSheet}
        >
          {(imageUri) => (
            <UnderlayEditor
              // A new image or scale starts from a fitted viewport.
              key={`${underlay.mediaId} ${underlay.scaleMPerPx}`}
              content={content}
              savedUnderlay={underlay}
              imageUri={imageUri}
              isDrawingLocked={hasSeriesReadings(projectContent.surveys, survey)}
              sourceActions={sourceActions}
              onChooseSource={openSheet}
            />
          )}
        </UnderlayImageLoader>
      ) : (
        <ImportStep underlayImport={underlayImport} onChooseSource={openSheet} />
      )}
      {isSheetOpen && (
        <ActionSheet
          title={underlay ? 'Replace underlay' : 'Import a plan'}
          actions={sourceActions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
