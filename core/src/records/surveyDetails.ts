import type { Equipment } from './company';
import type { ProjectContent } from './content';
import type { Survey } from './survey';

/** Renames every survey of the series, since all of them measure the same area. */
export function renameSurveyArea(
  { surveys }: ProjectContent,
  seriesId: string,
  areaName: string,
): Survey[] {
  return surveys
    .filter(({ survey }) => survey.seriesId === seriesId)
    .map(({ survey }) => ({ ...survey, areaName }));
}

/** A survey keeps its own copy of the calibration date, which a later calibration must not change. */
export function getEquipmentFields(
  equipment: readonly Equipment[],
  equipmentId: string | undefined,
): Pick<Survey, 'equipmentId' | 'equipmentCalibratedOn'> {
  const item = equipment.find(({ id }) => id === equipmentId);
  return { equipmentId: item?.id, equipmentCalibratedOn: item?.calibratedOn };
}
