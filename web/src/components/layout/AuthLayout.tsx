import { Card, Center, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';

import { BrandMark } from '../common/BrandMark';

interface AuthLayoutProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

/** The frame of the pages that need no session. */
export function AuthLayout({ title, subtitle, children }: AuthLayoutProps): ReactElement {
  useDocumentTitle(`${title} · Levelmark`);
  return (
    <Center component="main" mih="100dvh" p="md">
      <Stack w="100%" maw={420} gap={24} pb="xl">
        <Stack align="center" gap={0}>
          <BrandMark sizePx={64} />
          <Text fz={26} fw={700} c="brand" mt="sm" lh={1.3}>
            Levelmark
          </Text>
          <Text size="sm" c="dimmed">
            Foundation surveys and reports
          </Text>
        </Stack>
        <Card p={{ base: 'lg', xs: 'xl' }}>
          <Title order={1} fz="xl">
            {title}
          </Title>
          <Text size="sm" c="dimmed" mt={4} mb="lg">
            {subtitle}
          </Text>
          {children}
        </Card>
      </Stack>
    </Center>
  );
}
