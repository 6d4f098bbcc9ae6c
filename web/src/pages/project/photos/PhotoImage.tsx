import { PALETTE } from '@levelmark/core';
import { Image, Stack, Text } from '@mantine/core';
import { mdiImageOffOutline } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { Icon } from '../../../components/common/Icon';
import { useSurveyContext } from '../projectContext';

interface PhotoImageProps {
  mediaId: string;
  alt: string;
  height: number | string;
  fit?: 'cover' | 'contain';
}

export function PhotoImage({ mediaId, alt, height, fit }: PhotoImageProps): ReactElement {
  const { projectContent } = useSurveyContext();
  const [failedUrl, setFailedUrl] = useState<string>();
  const url = projectContent.media.find(({ id }) => id === mediaId)?.remoteUrl;

  if (url !== undefined && url !== failedUrl)
    return (
      <Image
        src={url}
        alt={alt}
        h={height}
        fit={fit}
        loading="lazy"
        onError={() => setFailedUrl(url)}
      />
    );

  return (
    <Stack h={height} align="center" justify="center" gap={4} bg={PALETTE.brandTint} c="dimmed">
      <Icon path={mdiImageOffOutline} sizePx={28} />
      <Text size="xs">{url === undefined ? 'Not uploaded yet' : 'Could not load this photo'}</Text>
    </Stack>
  );
}
