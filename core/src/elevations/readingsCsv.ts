import { compact, round } from 'es-toolkit';

import type { UnitSystem } from '../records/company';
import type { SurveyContent } from '../records/content';
import type { Project } from '../records/project';
import type { Survey } from '../records/survey';
import { getDistanceUnit, getElevationUnit, MM_PER_METER, MM_PER_UNIT } from '../units/conversion';
import { formatIsoDate } from '../units/dates';
import { computeElevations, type NodeElevation } from './computeElevations';
import { type CsvRow, formatCsv } from './csv';
import { findOutlierNodeIds } from './outliers';
import { listForeignReadings } from './reference';
import { listSurveyNodes } from './surveyNodes';

const DECIMAL_COUNT = 3;
const MAX_FILE_NAME_PART_LENGTH = 30;

function describeElevation(elevation: NodeElevation, isOutlier: boolean, survey: Survey): string {
  return compact([
    !elevation.reading && compact(['Reference', survey.referenceNote]).join(': '),
    elevation.isExcluded && 'Excluded from the topo',
    isOutlier && 'Check this reading',
  ]).join('. ');
}

/** Builds a table with one row per measured node, from the top left of the plan. */
export function buildReadingsCsv(content: SurveyContent, units: UnitSystem): string {
  const distanceUnit = getDistanceUnit(units);
  const heightUnit = getElevationUnit(units);
  const convertDistance = (distanceM: number): number =>
    round((distanceM * MM_PER_METER) / MM_PER_UNIT[distanceUnit], units === 'metric' ? 3 : 2);
  const convertHeight = (valueMm: number): number =>
    round(valueMm / MM_PER_UNIT[heightUnit], DECIMAL_COUNT);

  const elevations = computeElevations(content);
  const outlierNodeIds = findOutlierNodeIds(elevations, content.survey.gridSpacingM);
  const valuesByNodeId = new Map<string, CsvRow>();
  for (const { nodeId, valueMm } of listForeignReadings(content)) {
    const note = 'Left out: measured from a different reference';
    valuesByNodeId.set(nodeId, [convertHeight(valueMm), '', '', '', note]);
  }
  for (const elevation of elevations) {
    const { nodeId, reading, correction, valueMm } = elevation;
    valuesByNodeId.set(nodeId, [
      convertHeight(reading?.valueMm ?? 0),
      correction?.name ?? '',
      correction ? convertHeight(correction.offsetMm) : '',
      convertHeight(valueMm),
      describeElevation(elevation, outlierNodeIds.has(nodeId), content.survey),
    ]);
  }

  const header = [
    'Point',
    'Room',
    `X (${distanceUnit})`,
    `Y (${distanceUnit})`,
    `Measured (${heightUnit})`,
    'Correction',
    `Surface offset (${heightUnit})`,
    `Elevation (${heightUnit})`,
    'Note',
  ];
  const rows = listSurveyNodes(content).flatMap(({ nodeId, label, room, x, y }) => {
    const values = valuesByNodeId.get(nodeId);
    if (!values) return [];
    return [[label, room?.label ?? '', convertDistance(x), convertDistance(y), ...values]];
  });
  return formatCsv([header, ...rows]);
}

function formatFileNamePart(text: string): string {
  const words = text.match(/[\p{L}\p{N}]+/gu) ?? [];
  return Array.from(words.join(' ')).slice(0, MAX_FILE_NAME_PART_LENGTH).join('').trim();
}

export function getReadingsCsvFileName({ clientName }: Project, survey: Survey): string {
  const date = formatIsoDate(survey.date);
  const names = [clientName, survey.areaName].map(formatFileNamePart);
  return `${compact([...names, 'readings', date]).join(' ')}.csv`;
}
