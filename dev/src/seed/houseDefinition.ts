import type {
  CrackType,
  PlanItem,
  ProfileType,
  ProjectDetails,
  SiteConditions,
  Survey,
} from '@levelmark/core';

export type PositionFt = readonly [x: number, y: number];

export type PhotoSubject = 'brickCrack' | 'drywallCrack' | 'slabCrack' | 'downspout';

/** A rise or dip of the floor that decays with the distance from its center. */
export interface FloorMovement {
  center: PositionFt;
  radiusFt: number;
  heightIn: number;
}

export interface RoomDefinition {
  label: string;
  points: PositionFt[];
  hasCarpet?: boolean;
  isExcludedFromTopo?: boolean;
}

export interface SurveyDefinition {
  ageDays: number;
  status: Survey['status'];
  /** Empty for a survey without readings. */
  movements: FloorMovement[];
  /** In the order of the house's cracks. */
  crackWidthsIn: number[];
  wallProfiles: {
    wallIndex: number;
    profileType: ProfileType;
    spacingFt: number;
    valuesIn: number[];
  }[];
  pins: { position: PositionFt; caption: string; tags: string[]; subjects: PhotoSubject[] }[];
  weather?: { precipitationMm: number; evapotranspirationMm: number } & Pick<
    SiteConditions,
    'droughtCategory'
  >;
}

/** A seeded house, in the units of a tape measure. */
export interface HouseDefinition {
  id: string;
  details: Omit<ProjectDetails, 'assigneeId'>;
  isAssigned: boolean;
  areaName: string;
  outline: PositionFt[];
  rooms: RoomDefinition[];
  doors: { points: PositionFt[]; doorSwing: PlanItem['doorSwing'] }[];
  cracks: { points: PositionFt[]; crackType: CrackType; text: string }[];
  symbols: { name: string; position: PositionFt }[];
  reference?: { position: PositionFt; note: string };
  soil?: Pick<SiteConditions, 'soilUnit' | 'soilComponent' | 'soilShrinkSwell'>;
  /** From the earliest to the latest. Each is a follow-up of the one before. */
  surveys: SurveyDefinition[];
}

export function defineRoom(
  label: string,
  [left, top]: PositionFt,
  [right, bottom]: PositionFt,
): RoomDefinition {
  return {
    label,
    points: [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ],
  };
}
