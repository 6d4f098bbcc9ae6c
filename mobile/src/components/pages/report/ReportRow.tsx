import {
  describeReportFile,
  describeReportLink,
  formatTimestamp,
  getReportLinkState,
  isReportOutdated,
  type ProjectContent,
  type Report,
  REPORT_LINK_LABELS,
  REPORT_LINK_TONES,
  REPORT_OUTDATED_MESSAGE,
} from '@levelmark/core';
import { compact } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';

import { ActionSheet, type SheetAction } from '../../common/ActionSheet';
import { Chip } from '../../common/Chip';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { ListRow } from '../../common/ListRow';
import { useNowMs } from '../../common/useNowMs';

interface ReportRowProps {
  report: Report;
  content: ProjectContent;
  onView: () => void;
  onExport: () => void;
  onShare: () => void;
  onRevoke: () => void;
  onRegenerate: () => void;
}

export function ReportRow({
  report,
  content,
  onView,
  onExport,
  onShare,
  onRevoke,
  onRegenerate,
}: ReportRowProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'actions' | 'revoke'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const nowMs = useNowMs();
  const isOutdated = useMemo(() => isReportOutdated(report, content), [report, content]);
  const linkState = getReportLinkState(report, nowMs);
  const title = formatTimestamp(report.createdAt, 'MMM d, yyyy, h:mm a');
  const fileDescription = describeReportFile(report, content);
  const details = compact([
    fileDescription,
    linkState !== 'notShared' && describeReportLink(report, nowMs),
    isOutdated && REPORT_OUTDATED_MESSAGE,
  ]);
  const actions = compact<SheetAction | false>([
    { icon: 'eye-outline', title: 'View', onPress: onView },
    { icon: 'tray-arrow-up', title: 'Export PDF', onPress: onExport },
    {
      icon: 'link-variant',
      title: linkState === 'notShared' ? 'Share link' : 'Share again',
      subtitle: linkState === 'live' ? 'Sends the same link' : 'Makes a new link',
      onPress: onShare,
    },
    {
      icon: 'refresh',
      tone: isOutdated ? 'warning' : 'brand',
      title: 'Generate again',
      subtitle: isOutdated ? REPORT_OUTDATED_MESSAGE : 'Makes a new report with the same choices',
      onPress: onRegenerate,
    },
    linkState === 'live' && {
      icon: 'link-variant-off',
      tone: 'danger',
      title: 'Revoke link',
      onPress: () => setOpenSheet('revoke'),
    },
  ]);

  return (
    <>
      <ListRow
        icon={isOutdated ? 'file-alert-outline' : 'file-document-outline'}
        tone={isOutdated ? 'warning' : 'brand'}
        title={title}
        subtitle={details.join('\n')}
        trailing={
          <Chip label={REPORT_LINK_LABELS[linkState]} tone={REPORT_LINK_TONES[linkState]} />
        }
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && (
        <ActionSheet
          title={`Report of ${title}`}
          subtitle={fileDescription}
          actions={actions}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'revoke' && (
        <ConfirmSheet
          title="Revoke this link?"
          message="Anyone who has the link will no longer be able to open the report. You can share a new link afterward."
          confirmLabel="Revoke link"
          isDestructive
          onConfirm={onRevoke}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
