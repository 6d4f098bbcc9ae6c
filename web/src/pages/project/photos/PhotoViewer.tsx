import { Group, Modal, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { IconButton } from '../../../components/common/IconButton';
import { PhotoImage } from './PhotoImage';

interface PhotoViewerProps {
  photos: readonly { mediaId: string; title: string }[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];

  function moveIndex(step: number): void {
    setIndex((index + step + photos.length) % photos.length);
  }

  useHotkeys([
    ['ArrowLeft', () => moveIndex(-1)],
    ['ArrowRight', () => moveIndex(1)],
  ]);

  return (
    <Modal opened size={1000} title={photo?.title} onClose={onClose}>
      {photo && (
        <PhotoImage mediaId={photo.mediaId} alt={photo.title} height="62dvh" fit="contain" />
      )}
      <Group justify="center" mt="sm">
        <IconButton icon={mdiChevronLeft} label="Previous photo" onClick={() => moveIndex(-1)} />
        <Text size="sm">
          {index + 1} of {photos.length}
        </Text>
        <IconButton icon={mdiChevronRight} label="Next photo" onClick={() => moveIndex(1)} />
      </Group>
    </Modal>
  );
}
