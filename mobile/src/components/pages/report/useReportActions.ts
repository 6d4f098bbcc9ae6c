import {
  findReportMedia,
  getReportFileName,
  type ProjectContent,
  type Report,
} from '@levelmark/core';
import { useState } from 'react';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import type { LocalFile } from '../../../services/adapters/fileSystem';
import { getErrorMessage, isConnectionError } from '../../../services/api/requestErrors';
import { useMediaService, useServices, useSyncNow } from '../../../services/hooks';
import { deleteShareLink } from '../../../services/api/endpoints';
import { reportError } from '../../../services/reportError';
import { showErrorToast, showToast } from '../../common/toast';

export const NOT_UPLOADED_MESSAGE =
  'This report is still on the device that made it. Try again after that device syncs.';

interface ReportActions {
  isLoadingFile: boolean;
  viewReport: (report: Report) => void;
  exportReport: (report: Report) => void;
  revokeLink: (report: Report) => Promise<void>;
}

function describeDownloadError(error: unknown): string {
  return isConnectionError(error)
    ? 'Connect to the internet to download this report.'
    : getErrorMessage(error);
}

/** Each action reports its own failure in a toast. */
export function useReportActions(content: ProjectContent): ReportActions {
  const { sharing, crashReporter } = useAdapters();
  const { httpClient } = useServices();
  const mediaService = useMediaService();
  const syncNow = useSyncNow();
  const [isLoadingFile, setIsLoadingFile] = useState(false);

  async function loadFileUri(report: Report): Promise<string | undefined> {
    const media = findReportMedia(report, content);
    if (!media) {
      showErrorToast(NOT_UPLOADED_MESSAGE);
      return undefined;
    }
    setIsLoadingFile(true);
    try {
      return await mediaService.getUri(media);
    } catch (error) {
      showErrorToast(describeDownloadError(error));
      return undefined;
    } finally {
      setIsLoadingFile(false);
    }
  }

  async function openReport(
    report: Report,
    openFile: (file: LocalFile) => Promise<void>,
    failureMessage: string,
  ): Promise<void> {
    const uri = await loadFileUri(report);
    if (uri === undefined) return;
    try {
      await openFile({
        uri,
        fileName: getReportFileName(report, content),
        contentType: 'application/pdf',
      });
    } catch (error) {
      reportError(crashReporter, 'openReport', error);
      showErrorToast(failureMessage);
    }
  }

  async function revokeLink(report: Report): Promise<void> {
    try {
      await deleteShareLink(httpClient, report.id);
      showToast('Link revoked');
      await syncNow();
    } catch (error) {
      showErrorToast(
        isConnectionError(error)
          ? 'Not revoked. Connect to the internet and try again.'
          : getErrorMessage(error),
      );
    }
  }

  return {
    isLoadingFile,
    viewReport: (report) =>
      void openReport(
        report,
        sharing.previewFile,
        'Couldn’t open a PDF viewer. Use Export PDF instead.',
      ),
    exportReport: (report) =>
      void openReport(report, sharing.shareFile, 'Couldn’t export the report. Try again.'),
    revokeLink,
  };
}
