import type { Media } from '@levelmark/core';
import type { ReactNode } from 'react';

import { useMediaFile } from '../../../services/hooks';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { LoadingState } from '../../common/LoadingState';
import { Screen } from '../../layout/Screen';

interface UnderlayImageLoaderProps {
  media: Media | undefined;
  onChooseSource: () => void;
  children: (imageUri: string) => ReactNode;
}

/** Shows a whole screen until the underlay's file is on this device. */
export function UnderlayImageLoader({
  media,
  onChooseSource,
  children,
}: UnderlayImageLoaderProps): ReactNode {
  const { uri, isLoading } = useMediaFile(media);
  if (uri !== undefined) return children(uri);
  return (
    <Screen title="Underlay">
      {isLoading ? (
        <LoadingState message="Loading the image" />
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title="The image isn’t here yet"
          message="It downloads when you’re online and the device that added it has synced."
        >
          <Button label="Replace or remove" variant="outlined" onPress={onChooseSource} />
        </EmptyState>
      )}
    </Screen>
  );
}
