import { describePlanLocation, listPhotoPins, type PhotoPin } from '@levelmark/core';
import { Badge, Card, Group, SimpleGrid, Stack, Text, UnstyledButton } from '@mantine/core';
import { mdiImageMultipleOutline } from '@mdi/js';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../../components/common/EmptyState';
import { EditOnPlanButton } from '../EditOnPlanButton';
import { useSurveyContext } from '../projectContext';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

function formatPhotoTitle({ pinNumber, caption }: PhotoPin): string {
  return compact([`Pin ${pinNumber}`, caption]).join(': ');
}

export function PhotosTab(): ReactElement {
  const { content } = useSurveyContext();
  const [openIndex, setOpenIndex] = useState<number>();
  const photos = listPhotoPins(content).flatMap((pin) =>
    pin.mediaIds.map((mediaId) => ({ pin, mediaId, title: formatPhotoTitle(pin) })),
  );

  if (photos.length === 0)
    return (
      <Card>
        <EmptyState
          icon={mdiImageMultipleOutline}
          title="No photos"
          description="Pin one to the plan with the Photo tool, here or in the app."
        />
      </Card>
    );

  return (
    <SimpleGrid cols={{ base: 1, xs: 2, md: 3, lg: 4 }} spacing="sm">
      {photos.map(({ pin, mediaId, title }, index) => (
        <Card key={mediaId} p={0}>
          <UnstyledButton aria-label={`Enlarge ${title}`} onClick={() => setOpenIndex(index)}>
            <PhotoImage mediaId={mediaId} alt="" height={220} />
          </UnstyledButton>
          <Group p="md" pr="xs" gap={4} wrap="nowrap" align="flex-start">
            <Stack gap={4} flex={1}>
              <Text size="xs" c="dimmed">
                Pin {pin.pinNumber} · {describePlanLocation(pin, content)}
              </Text>
              <Text size="sm" lineClamp={3}>
                {pin.caption || 'No caption'}
              </Text>
              <Group gap={4}>
                {pin.tags.map((tag) => (
                  <Badge key={tag} maw="100%">
                    {tag}
                  </Badge>
                ))}
              </Group>
            </Stack>
            <EditOnPlanButton recordId={pin.id} subject={`pin ${pin.pinNumber}`} />
          </Group>
        </Card>
      ))}
      {openIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </SimpleGrid>
  );
}
