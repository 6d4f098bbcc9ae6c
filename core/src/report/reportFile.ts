import { compact } from 'es-toolkit';

import type { ProjectContent } from '../records/content';
import type { Media } from '../records/media';
import type { Report } from '../records/report';
import { formatIsoDate } from '../units/dates';
import { formatCount } from '../units/format';
import { listSelectedSurveys } from './choices';

// At four bytes a character, the whole name stays within the 255 bytes that file systems allow.
const MAX_CLIENT_NAME_LENGTH = 50;
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%\p{Cc}\p{Cf}\p{Cs}]/gu;
const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

export function formatReportFileName(clientName: string, surveyDate: number | undefined): string {
  const safeName = clientName
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const shortName = Array.from(safeName).slice(0, MAX_CLIENT_NAME_LENGTH).join('').trim();
  const date = surveyDate === undefined ? '' : formatIsoDate(surveyDate);
  return `${compact([shortName, 'foundation survey', date]).join(' ')}.pdf`;
}

export function getReportFileName(report: Report, content: ProjectContent): string {
  const latest = listSelectedSurveys(content, report.surveyIds).at(-1);
  return formatReportFileName(content.project.clientName, latest?.survey.date);
}

export function findReportMedia(report: Report, content: ProjectContent): Media | undefined {
  return content.media.find(({ id }) => id === report.mediaId);
}

function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  if (kilobyteCount < BYTES_PER_KILOBYTE) return `${kilobyteCount} KB`;
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

/** Returns the length and size of the PDF: `8 pages · 1.9 MB`. */
export function describeReportFile(report: Report, content: ProjectContent): string {
  const media = findReportMedia(report, content);
  return compact([
    report.pageCount === undefined ? 'PDF' : formatCount(report.pageCount, 'page'),
    media && formatByteCount(media.byteCount),
  ]).join(' · ');
}
