import { randomInt } from 'node:crypto';

import {
  ApiError,
  getReportLinkState,
  LIMITS,
  type Project,
  type Report,
  type ShareResponse,
} from '@levelmark/core';
import { millisecondsInDay } from 'date-fns/constants';

// Letters and digits only: messaging apps cut trailing punctuation from a link.
const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const TOKEN_LENGTH = 24;

export const SHARE_TOKEN_PATTERN = new RegExp(`^[${TOKEN_ALPHABET}]{${TOKEN_LENGTH}}$`);

type SharedReport = Report & Pick<ShareResponse, 'shareToken' | 'shareExpiresAt'>;

function createShareToken(): string {
  const pickCharacter = (): string => TOKEN_ALPHABET.charAt(randomInt(TOKEN_ALPHABET.length));
  return Array.from({ length: TOKEN_LENGTH }, pickCharacter).join('');
}

export function hasLiveLink(report: Report, nowMs: number): report is SharedReport {
  return (
    !report.deleted &&
    report.shareToken !== undefined &&
    getReportLinkState(report, nowMs) === 'live'
  );
}

/** Returns `report` itself while its link is live, and otherwise a copy with a new link. */
export function addShareLink(report: Report, nowMs: number): SharedReport {
  if (hasLiveLink(report, nowMs)) return report;
  const shareExpiresAt = nowMs + LIMITS.shareLinkDays * millisecondsInDay;
  return { ...report, shareToken: createShareToken(), shareExpiresAt, revoked: false };
}

export function assertShareable(project: Project | undefined, isFileUploaded: boolean): void {
  if (!project || project.deleted) {
    throw new ApiError('project_deleted', 'Restore this project to share its report.');
  }
  if (!isFileUploaded) {
    throw new ApiError('file_not_uploaded', 'This report has not finished uploading.');
  }
}

export function buildShareResponse(report: SharedReport, publicUrl: string): ShareResponse {
  const { shareToken, shareExpiresAt } = report;
  return { url: `${publicUrl}/r/${shareToken}`, shareToken, shareExpiresAt };
}
