import {
  buildProjectContent,
  createDefaultReportChoices,
  createReportRecord,
  findReportChoicesError,
  findReportToShare,
  isReportOutdated,
  listReportSectionOptions,
  type SyncedRecord,
} from '@levelmark/core';
import { uniqBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { SAMPLE_NOW } from '../seed/sampleCompany';
import { buildSampleHouse } from '../seed/sampleHouse';

const { content, records, earlier, later } = buildSampleHouse();
const choices = createDefaultReportChoices(content);
const report = createReportRecord(content, choices, {
  id: 'report',
  mediaId: 'pdf',
  pageCount: 8,
  createdAt: SAMPLE_NOW.getTime() + 1,
});
const emptyContent = buildProjectContent(content.project, [later.survey]);

function applyEdit(edit: SyncedRecord[]) {
  return buildProjectContent(
    content.project,
    uniqBy([...edit, ...records], ({ id }) => id),
  );
}

describe('report choices', () => {
  it('default to the two latest surveys of a series', () => {
    expect(choices.surveyIds).toEqual([later.survey.id, earlier.survey.id]);
  });

  it('say why each section of an empty survey is unavailable', () => {
    const reasons = listReportSectionOptions(emptyContent, choices).map(
      (option) => option.unavailableReason,
    );
    expect(reasons).toEqual([
      'No outline drawn',
      'Add at least 4 readings',
      'No walls measured',
      'No photos pinned',
      'Not fetched yet',
      undefined,
    ]);
  });

  it('need more than site conditions', () => {
    const siteContent = { ...emptyContent, siteConditions: content.siteConditions };
    expect(findReportChoicesError(siteContent, choices)).toContain('nothing to report yet');
  });

  it('need a survey', () => {
    expect(findReportChoicesError(content, { ...choices, surveyIds: [] })).toBe(
      'Choose at least one survey.',
    );
  });

  it('need a section besides the disclaimer', () => {
    expect(findReportChoicesError(content, { ...choices, sections: ['disclaimer'] })).toBe(
      'Turn on at least one section.',
    );
  });
});

describe('isReportOutdated', () => {
  it('is true after the readings change', () => {
    expect(
      isReportOutdated(
        report,
        applyEdit(later.readings.map((reading) => ({ ...reading, valueMm: 1 }))),
      ),
    ).toBe(true);
  });

  it('is true after a printed survey is deleted', () => {
    expect(isReportOutdated(report, applyEdit([{ ...earlier.survey, deleted: true }]))).toBe(true);
  });

  it('is false after the survey is marked complete', () => {
    expect(
      isReportOutdated(
        report,
        applyEdit([{ ...later.survey, status: 'complete', updatedAt: report.createdAt + 1 }]),
      ),
    ).toBe(false);
  });
});

describe('findReportToShare', () => {
  it('returns a current report that has no link', () => {
    expect(findReportToShare(applyEdit([report]))).toBe(report);
  });

  it('skips a report that was shared', () => {
    expect(findReportToShare(applyEdit([{ ...report, shareExpiresAt: 1 }]))).toBeUndefined();
  });

  it('skips a report made before the latest survey', () => {
    expect(
      findReportToShare(
        applyEdit([report, { ...later.survey, id: 'next', createdAt: report.createdAt + 1 }]),
      ),
    ).toBeUndefined();
  });
});
