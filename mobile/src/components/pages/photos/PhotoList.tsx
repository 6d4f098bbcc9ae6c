import {
  listPhotoPins,
  listPinPhotos,
  listProjectPhotos,
  type Media,
  type SurveyContent,
} from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../common/EmptyState';
import { PhotoViewer } from './PhotoViewer';
import { PinCard } from './PinCard';
import { SurveyGroupedList } from './SurveyGroupedList';
import { useShowOnPlan } from './useShowOnPlan';

interface PhotoListProps {
  surveys: readonly SurveyContent[];
  media: readonly Media[];
  tag: string | undefined;
}

export function PhotoList({ surveys, media, tag }: PhotoListProps): ReactElement {
  const showOnPlan = useShowOnPlan();
  const [viewedMediaId, setViewedMediaId] = useState<string>();
  return (
    <>
      <SurveyGroupedList
        surveys={surveys}
        listItems={(content) => listPhotoPins(content, tag)}
        renderCard={(pin, content) => (
          <PinCard
            content={content}
            pin={pin}
            photos={listPinPhotos(content.survey, pin, media)}
            onOpenPhoto={setViewedMediaId}
          />
        )}
        emptyState={
          <EmptyState
            icon="camera-outline"
            title="No photos yet"
            message="Open a survey’s plan, choose Photo pin and tap where you take the photo."
          />
        }
      />
      {viewedMediaId !== undefined && (
        <PhotoViewer
          photos={listProjectPhotos(surveys, media, tag)}
          initialMediaId={viewedMediaId}
          action={{
            icon: 'map-marker-radius-outline',
            label: 'Show on the plan',
            onPress: ({ pin }) => showOnPlan(pin),
          }}
          onClose={() => setViewedMediaId(undefined)}
        />
      )}
    </>
  );
}
