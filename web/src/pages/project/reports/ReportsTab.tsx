import { Card, Flex, Stack } from '@mantine/core';
import { mdiFileDocumentOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/common/EmptyState';
import { useProjectContext } from '../projectContext';
import { ReportBuilder } from './ReportBuilder';
import { ReportCard } from './ReportCard';

export function ReportsTab(): ReactElement {
  const { projectContent } = useProjectContext();
  const { reports } = projectContent;

  return (
    <Flex direction={{ base: 'column', md: 'row' }} align={{ md: 'flex-start' }} gap="sm">
      <Stack gap="sm" flex={1}>
        {reports.toReversed().map((report) => (
          <ReportCard key={report.id} report={report} projectContent={projectContent} />
        ))}
        {reports.length === 0 && (
          <Card>
            <EmptyState
              icon={mdiFileDocumentOutline}
              title="No reports yet"
              description="Choose the surveys and sections, then generate the PDF. Reports made in the app appear here too."
            />
          </Card>
        )}
      </Stack>
      <ReportBuilder projectContent={projectContent} />
    </Flex>
  );
}
