import { buildShareEmailUrl, formatTimestamp, type Project, type Report } from '@levelmark/core';
import { Button, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { confirmAction } from '../../../components/common/confirmAction';
import { CopyField } from '../../../components/common/CopyField';
import { showResultToast } from '../../../components/common/toasts';
import { useRevokeShareLinkMutation } from '../../../services/api/reportsApi';
import { useSession } from '../../../services/SessionContext';

export function ShareLink({
  report,
  project,
}: {
  report: Report;
  project: Project;
}): ReactElement | null {
  const { company } = useSession();
  const [revokeShareLink, request] = useRevokeShareLinkMutation();
  const { shareToken, shareExpiresAt } = report;
  if (shareToken === undefined || shareExpiresAt === undefined) return null;

  const link = { url: `${window.location.origin}/r/${shareToken}`, shareToken, shareExpiresAt };

  function confirmRevocation(): void {
    confirmAction({
      title: 'Revoke this link?',
      message: 'Nobody will be able to open the report with it. You can create a new link later.',
      confirmLabel: 'Revoke',
      onConfirm: () => showResultToast(revokeShareLink(report.id), 'Link revoked'),
    });
  }

  return (
    <Stack gap={4}>
      <CopyField label="Share link" url={link.url} />
      <Group gap={0}>
        <Text size="sm" c="dimmed" flex="1 1 300px">
          Anyone with the link can open it until {formatTimestamp(shareExpiresAt)}.
        </Text>
        <Button
          component="a"
          href={buildShareEmailUrl({ project, company, link })}
          variant="subtle"
          px="sm"
        >
          Email link
        </Button>
        <Button
          variant="subtle"
          color="danger"
          px="sm"
          loading={request.isLoading}
          onClick={confirmRevocation}
        >
          Revoke link
        </Button>
      </Group>
    </Stack>
  );
}
