import {
  addPinPhotos,
  formatCount,
  getRemainingPhotoCount,
  type Media,
  PHOTO_LIMIT_MESSAGE,
  type PhotoPin,
} from '@levelmark/core';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { useMediaService } from '../../../services/hooks';
import { pickPinPhotos } from '../../../services/media/photoRecovery';
import { reportError } from '../../../services/reportError';
import { useWorkspace } from '../workspace/useWorkspace';

export type PhotoSource = 'camera' | 'library';

interface PhotoImport {
  /** The source whose photos are being chosen or saved. */
  activeSource: PhotoSource | undefined;
  isCameraDenied: boolean;
  errorMessage: string | undefined;
  addPhotos: (source: PhotoSource) => void;
}

export function usePhotoImport(pin: PhotoPin): PhotoImport {
  const { cameraPermission, imagePicker, keyValueStore, crashReporter } = useAdapters();
  const mediaService = useMediaService();
  const { content, saveEdit } = useWorkspace();
  const [activeSource, setActiveSource] = useState<PhotoSource>();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const remainingCount = getRemainingPhotoCount(content);

  // The pin can be edited while its photos are being resized.
  const saveMedia = useLatestCallback((media: Media[]) =>
    saveEdit([
      ...media,
      addPinPhotos(
        pin,
        media.map(({ id }) => id),
      ),
    ]),
  );

  const importPhotos = useLatestCallback(async (uris: string[]) => {
    const media: Media[] = [];
    // One at a time, since a decoded camera photo takes up to 200 MB.
    for (const uri of uris.slice(0, remainingCount)) {
      try {
        media.push(await mediaService.importImage(pin.projectId, 'photo', uri));
      } catch (error) {
        reportError(crashReporter, 'importPhoto', error);
      }
    }
    if (media.length > 0) saveMedia(media);
    if (uris.length > remainingCount) setErrorMessage(PHOTO_LIMIT_MESSAGE);
    else if (uris.length > media.length) {
      const failedPhotos = formatCount(uris.length - media.length, 'photo');
      setErrorMessage(`Couldn’t add ${failedPhotos}. Check the free space and try again.`);
    }
  });

  const pickPhotos = async (source: PhotoSource): Promise<void> => {
    const isDenied = source === 'camera' && !(await cameraPermission.requestAccess());
    setIsCameraDenied(isDenied);
    if (isDenied) return;
    const uris = await pickPinPhotos(keyValueStore, pin, () =>
      source === 'camera' ? imagePicker.takePhoto() : imagePicker.pickPhotos(remainingCount),
    );
    await importPhotos(uris);
  };

  const addPhotos = (source: PhotoSource): void => {
    if (activeSource) return;
    setErrorMessage(remainingCount === 0 ? PHOTO_LIMIT_MESSAGE : undefined);
    if (remainingCount === 0) return;
    setActiveSource(source);
    pickPhotos(source)
      .catch((error: unknown) => {
        reportError(crashReporter, 'pickPhotos', error);
        setErrorMessage(`Couldn’t open the ${source}. Try again.`);
      })
      .finally(() => setActiveSource(undefined));
  };

  return { activeSource, isCameraDenied, errorMessage, addPhotos };
}
