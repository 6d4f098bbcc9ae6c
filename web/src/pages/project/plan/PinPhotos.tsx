import {
  addPinPhotos,
  getRemainingPhotoCount,
  PHOTO_LIMIT_MESSAGE,
  type PhotoPin,
  removePinPhoto,
} from '@levelmark/core';
import { Button, Card, FileButton, Paper, SimpleGrid, Stack } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { mdiImagePlusOutline, mdiTrashCanOutline } from '@mdi/js';
import { type ReactElement, useRef } from 'react';
import { useStore } from 'react-redux';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { showErrorToast } from '../../../components/common/toasts';
import { getErrorMessage } from '../../../services/api/requestErrors';
import { useUploadPhotoMutation } from '../../../services/media/photosApi';
import type { RootState } from '../../../services/store';
import { selectProjectRecords } from '../../../services/sync/selectors';
import { PhotoImage } from '../photos/PhotoImage';
import { useSurveyContext } from '../projectContext';

export function PinPhotos({ pin }: { pin: PhotoPin }): ReactElement {
  const { projectContent, content, editor } = useSurveyContext();
  const store = useStore<RootState>();
  const [uploadPhoto, request] = useUploadPhotoMutation();
  const resetRef = useRef<() => void>(null);

  useWindowEvent('beforeunload', (event) => {
    if (request.isLoading) event.preventDefault();
  });

  async function addPhotos(files: File[]): Promise<void> {
    resetRef.current?.();
    if (files.length > getRemainingPhotoCount(content)) {
      showErrorToast(PHOTO_LIMIT_MESSAGE);
      return;
    }
    for (const file of files) {
      const result = await uploadPhoto({ project: projectContent.project, file });
      // The pin can have been edited during the upload.
      const currentPin = selectProjectRecords(store.getState(), pin.projectId).get(pin.id);
      if (result.error) showErrorToast(getErrorMessage(result.error));
      else if (currentPin?.recordType === 'photoPin')
        editor.saveEdit([addPinPhotos(currentPin, [result.data])]);
    }
  }

  return (
    <Stack gap="sm">
      <SimpleGrid cols={2} spacing="xs">
        {pin.mediaIds.map((mediaId, index) => (
          <Card key={mediaId} p={0} radius="md">
            <PhotoImage mediaId={mediaId} alt={`Photo ${index + 1}`} height={120} />
            <Paper pos="absolute" top={4} right={4}>
              <IconButton
                icon={mdiTrashCanOutline}
                label={`Remove photo ${index + 1}`}
                onClick={() => editor.saveEdit([removePinPhoto(pin, mediaId)])}
              />
            </Paper>
          </Card>
        ))}
      </SimpleGrid>
      <FileButton
        multiple
        accept="image/jpeg,image/png,image/webp"
        resetRef={resetRef}
        onChange={(files) => void addPhotos(files)}
      >
        {(props) => (
          <Button
            variant="default"
            leftSection={<Icon path={mdiImagePlusOutline} />}
            loading={request.isLoading}
            {...props}
          >
            Add photos
          </Button>
        )}
      </FileButton>
    </Stack>
  );
}
