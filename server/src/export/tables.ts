import {
  type CompanyData,
  computeElevations,
  type CsvRow,
  formatCsv,
  formatCsvLines,
  formatIsoDate,
  getDistanceUnit,
  getElevationUnit,
  type LengthUnit,
  MM_PER_METER,
  MM_PER_UNIT,
  type ProjectContent,
} from '@levelmark/core';
import { round } from 'es-toolkit';

const DECIMAL_COUNT = 4;

interface ExportTable {
  header: string[];
  buildRows(content: ProjectContent): CsvRow[];
}

function convertLength(lengthMm: number, unit: LengthUnit): number {
  return round(lengthMm / MM_PER_UNIT[unit], DECIMAL_COUNT);
}

export function createProjectTable({ members }: CompanyData): ExportTable {
  return {
    header: [
      'Project ID',
      'Client',
      'Address',
      'Homeowner email',
      'Latitude',
      'Longitude',
      'Assigned to',
      'Surveys',
      'Last survey',
      'Notes',
    ],
    buildRows: ({ project, surveys }) => {
      const lastSurvey = surveys.at(-1)?.survey;
      const row = [
        project.id,
        project.clientName,
        project.address,
        project.homeownerEmail,
        project.lat,
        project.lng,
        members.find((member) => member.id === project.assigneeId)?.name,
        surveys.length,
        lastSurvey && formatIsoDate(lastSurvey.date),
        project.notes,
      ];
      return [row];
    },
  };
}

export function createReadingTable({ company }: CompanyData): ExportTable {
  const distanceUnit = getDistanceUnit(company.units);
  const elevationUnit = getElevationUnit(company.units);
  return {
    header: [
      'Project ID',
      'Client',
      'Survey ID',
      'Survey date',
      'Area',
      `X (${distanceUnit})`,
      `Y (${distanceUnit})`,
      `Reading (${elevationUnit})`,
      'Correction',
      `Elevation (${elevationUnit})`,
      'Reference point',
      'Left out of topo',
    ],
    buildRows: ({ project, surveys }) =>
      surveys.flatMap((content) => {
        const { survey, plan } = content;
        const convertCoordinate = (valueM: number): number | undefined =>
          plan.isScaled ? convertLength(valueM * MM_PER_METER, distanceUnit) : undefined;
        return computeElevations(content).map((elevation) => [
          project.id,
          project.clientName,
          survey.id,
          formatIsoDate(survey.date),
          survey.areaName,
          convertCoordinate(elevation.x),
          convertCoordinate(elevation.y),
          convertLength(elevation.reading?.valueMm ?? 0, elevationUnit),
          elevation.correction?.name,
          convertLength(elevation.valueMm, elevationUnit),
          elevation.reading ? 'No' : 'Yes',
          elevation.isExcluded ? 'Yes' : 'No',
        ]);
      }),
  };
}

/** Yields the CSV text of `table`, one project at a time. */
export async function* generateCsv(
  table: ExportTable,
  projects: AsyncIterable<ProjectContent>,
): AsyncGenerator<string> {
  yield formatCsv([table.header]);
  for await (const content of projects) {
    const rows = table.buildRows(content);
    if (rows.length > 0) yield formatCsvLines(rows);
  }
}
