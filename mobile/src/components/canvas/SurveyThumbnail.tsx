import { buildSurveyThumbnailScene, type Size, type SurveyContent } from '@levelmark/core';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useCompanyData } from '../../services/hooks';
import { useFocusedValue } from '../layout/useFocusedValue';
import { SceneView } from './SceneView';

export function SurveyThumbnail({
  content,
  size,
}: {
  content: SurveyContent;
  size: Size;
}): ReactElement {
  const { contourIntervalMm } = useCompanyData().company;
  const shownContent = useFocusedValue(content);
  const scene = useMemo(
    () => buildSurveyThumbnailScene(shownContent, size, { contourIntervalMm }),
    [shownContent, size, contourIntervalMm],
  );
  return (
    <View aria-hidden style={{ width: size.widthPx, height: size.heightPx }}>
      <SceneView scene={scene} size={size} />
    </View>
  );
}
