import {
  describeSelectedSurveys,
  describeReportFile,
  findReportMedia,
  formatTimestamp,
  getReportFileName,
  getReportLinkState,
  isReportOutdated,
  type ProjectContent,
  type Report,
  REPORT_LINK_LABELS,
  REPORT_LINK_TONES,
  REPORT_OUTDATED_MESSAGE,
} from '@levelmark/core';
import { Badge, Button, Card, Group, Stack, Text, Title } from '@mantine/core';
import { mdiFileDocumentOutline, mdiLinkVariant, mdiTrayArrowDown } from '@mdi/js';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { Notice } from '../../../components/common/Notice';
import { showResultToast } from '../../../components/common/toasts';
import { useShareReportMutation } from '../../../services/api/reportsApi';
import { useNowMs } from '../../../services/useNowMs';
import { ShareLink } from './ShareLink';

interface ReportCardProps {
  report: Report;
  projectContent: ProjectContent;
}

export function ReportCard({ report, projectContent }: ReportCardProps): ReactElement {
  const nowMs = useNowMs();
  const [shareReport, shareRequest] = useShareReportMutation();
  const linkState = getReportLinkState(report, nowMs);
  const fileUrl = findReportMedia(report, projectContent)?.remoteUrl;
  const surveys = describeSelectedSurveys(projectContent, report);
  const isOutdated = isReportOutdated(report, projectContent);
  const outdatedMessage = compact([
    REPORT_OUTDATED_MESSAGE,
    linkState === 'live' && 'Its link still opens this version.',
    report === projectContent.reports.at(-1) && 'Generate a new PDF to share the changes.',
  ]).join(' ');

  return (
    <Card component="article">
      <Stack>
        <Group gap="sm">
          <Group gap="sm" wrap="nowrap" flex="1 1 300px">
            <IconTile path={mdiFileDocumentOutline} sizePx={48} />
            <div>
              <Group gap="xs">
                <Title order={2}>{formatTimestamp(report.createdAt, 'MMM d, yyyy, h:mm a')}</Title>
                <Badge color={REPORT_LINK_TONES[linkState]}>{REPORT_LINK_LABELS[linkState]}</Badge>
              </Group>
              <Text size="sm" c="dimmed">
                {[surveys.title, surveys.subtitle, describeReportFile(report, projectContent)].join(
                  ' · ',
                )}
              </Text>
            </div>
          </Group>
          {fileUrl && (
            <Button
              component="a"
              href={fileUrl}
              download={getReportFileName(report, projectContent)}
              variant="default"
              leftSection={<Icon path={mdiTrayArrowDown} />}
            >
              Download
            </Button>
          )}
          {fileUrl && linkState !== 'live' && (
            <Button
              variant={isOutdated ? 'default' : 'filled'}
              leftSection={<Icon path={mdiLinkVariant} />}
              loading={shareRequest.isLoading}
              onClick={() => showResultToast(shareReport(report.id))}
            >
              Create link
            </Button>
          )}
        </Group>
        {!fileUrl && (
          <Notice
            tone="warning"
            message="The phone that made this report has not uploaded its PDF yet."
          />
        )}
        {isOutdated && <Notice tone="warning" message={outdatedMessage} />}
        {linkState === 'live' && <ShareLink report={report} project={projectContent.project} />}
      </Stack>
    </Card>
  );
}
