import { buildBrandingPreviewHtml, type Company } from '@levelmark/core';
import { Paper, Stack, Text } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import type { ReactElement } from 'react';

export function CoverPreview({ company }: { company: Company }): ReactElement {
  const { ref, width } = useElementSize<HTMLDivElement>();
  const { html, widthPx, heightPx } = buildBrandingPreviewHtml({
    company,
    logoSrc: company.logoUrl,
  });

  return (
    <Stack gap="xs">
      <Paper
        ref={ref}
        shadow="sm"
        radius="sm"
        style={{ aspectRatio: widthPx / heightPx, contain: 'strict' }}
      >
        <iframe
          title="Report cover preview"
          sandbox="allow-same-origin"
          srcDoc={html}
          width={widthPx}
          height={heightPx}
          style={{ border: 0, scale: String(width / widthPx), transformOrigin: 'top left' }}
        />
      </Paper>
      <Text size="xs" c="dimmed" ta="center">
        The cover of a report, with an example house
      </Text>
    </Stack>
  );
}
