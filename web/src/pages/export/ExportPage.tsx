import { Button, Card, Stack, Text } from '@mantine/core';
import { mdiHomeCityOutline, mdiImageMultipleOutline, mdiTable, mdiTrayArrowDown } from '@mdi/js';
import type { ReactElement } from 'react';

import { Icon } from '../../components/common/Icon';
import { IconTile } from '../../components/common/IconTile';
import { ItemSummary } from '../../components/common/ItemSummary';
import { PageHeader } from '../../components/layout/PageHeader';

const ARCHIVE_CONTENTS = [
  {
    icon: mdiHomeCityOutline,
    title: 'Projects',
    subtitle: 'Clients, addresses, surveys and drawings.',
  },
  {
    icon: mdiTable,
    title: 'Readings',
    subtitle: 'Every floor elevation, as CSV for a spreadsheet.',
  },
  {
    icon: mdiImageMultipleOutline,
    title: 'Files',
    subtitle: 'Photos, imported plans and report PDFs.',
  },
];

export function ExportPage(): ReactElement {
  return (
    <>
      <PageHeader title="Export" subtitle="Download your company’s data as one ZIP archive." />
      <Card maw={560}>
        <Stack gap="lg" align="flex-start">
          {ARCHIVE_CONTENTS.map(({ icon, title, subtitle }) => (
            <ItemSummary
              key={title}
              leading={<IconTile path={icon} />}
              title={title}
              subtitle={subtitle}
            />
          ))}
          <Text size="sm" c="dimmed">
            Work that a phone has not synced yet is not included. With many photos, the download can
            take several minutes.
          </Text>
          <Button
            component="a"
            href="/company/export"
            download
            leftSection={<Icon path={mdiTrayArrowDown} />}
          >
            Download archive
          </Button>
        </Stack>
      </Card>
    </>
  );
}
