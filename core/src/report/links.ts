import type { ShareResponse } from '../api/share';
import type { Company } from '../records/company';
import type { Project } from '../records/project';
import type { Report } from '../records/report';
import { formatTimestamp } from '../units/dates';

export type ReportLinkState = 'notShared' | 'live' | 'expired' | 'revoked';

export const REPORT_LINK_LABELS: Record<ReportLinkState, string> = {
  notShared: 'Not shared',
  live: 'Shared',
  expired: 'Expired',
  revoked: 'Revoked',
};

export const REPORT_LINK_TONES = {
  notShared: 'neutral',
  live: 'success',
  expired: 'warning',
  revoked: 'danger',
} as const satisfies Record<ReportLinkState, string>;

export interface ShareDetails {
  project: Pick<Project, 'address' | 'homeownerEmail'>;
  company: Pick<Company, 'name'>;
  link: ShareResponse;
}

export function getReportLinkState(
  report: Pick<Report, 'revoked' | 'shareExpiresAt'>,
  nowMs: number,
): ReportLinkState {
  if (report.revoked) return 'revoked';
  if (report.shareExpiresAt === undefined) return 'notShared';
  return nowMs < report.shareExpiresAt ? 'live' : 'expired';
}

export function describeReportLink(report: Report, nowMs: number): string {
  if (report.revoked) return 'The link no longer opens';
  if (report.shareExpiresAt === undefined) return 'No link yet';
  const verb = getReportLinkState(report, nowMs) === 'live' ? 'expires' : 'expired';
  return `Link ${verb} ${formatTimestamp(report.shareExpiresAt)}`;
}

export function buildShareMessage({ project, company, link }: ShareDetails): string {
  const property = project.address.trim() === '' ? '' : ` for ${project.address}`;
  return [
    `Your foundation survey report${property} from ${company.name} is ready:`,
    link.url,
    `This link works until ${formatTimestamp(link.shareExpiresAt)}.`,
  ].join('\n\n');
}

/** `encodeURIComponent` throws on a lone surrogate, which a truncated emoji leaves behind. */
function encodeMailtoField(text: string): string {
  return encodeURIComponent(text.replace(/[\uD800-\uDFFF]/gu, ''));
}

/** Returns a `mailto:` URL (RFC 6068), addressed to the homeowner when the project has an email. */
export function buildShareEmailUrl(details: ShareDetails): string {
  const recipient = encodeMailtoField(details.project.homeownerEmail ?? '').replace('%40', '@');
  const subject = `Your foundation survey report from ${details.company.name}`.replace(/\s+/g, ' ');
  const body = buildShareMessage(details).replace(/\r?\n/g, '\r\n');
  return `mailto:${recipient}?subject=${encodeMailtoField(subject)}&body=${encodeMailtoField(body)}`;
}
