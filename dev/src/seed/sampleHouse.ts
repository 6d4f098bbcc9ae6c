import type { SurveyContent } from '@levelmark/core';

import { buildHouse, type SeedHouse } from './buildHouse';
import { defineRoom, type HouseDefinition } from './houseDefinition';
import { SAMPLE_COMPANY_DATA, SAMPLE_NOW } from './sampleCompany';

/** An L-shaped slab house, 42 by 54 ft, whose north-east corner dropped between two surveys. */
// prettier-ignore
export const SAMPLE_HOUSE: HouseDefinition = {
  id: 'sample-residence',
  details: {
    clientName: 'Sample Residence',
    address: '418 Pecan Hollow Dr',
    homeownerEmail: 'homeowner@example.com',
    notes: 'The primary bedroom door sticks in late summer. Use the side gate.',
    lat: 33.0462,
    lng: -96.6489,
  },
  isAssigned: true,
  areaName: 'Main floor',
  outline: [[0, 0], [42, 0], [42, 32], [30, 32], [30, 54], [0, 54]],
  rooms: [
    defineRoom('Bedroom 2', [0, 0], [12.5, 13]),
    defineRoom('Bath', [12.5, 0], [22, 13]),
    defineRoom('Primary bedroom', [22, 0], [42, 17.5]),
    defineRoom('Kitchen', [0, 13], [12.5, 33]),
    { ...defineRoom('Bedroom 3', [0, 37.5], [13, 54]), hasCarpet: true },
    defineRoom('Dining', [13, 37.5], [30, 54]),
    {
      label: 'Living',
      points: [
        [12.5, 13], [22, 13], [22, 17.5], [42, 17.5], [42, 32],
        [30, 32], [30, 37.5], [0, 37.5], [0, 33], [12.5, 33],
      ],
    },
  ],
  doors: [
    { points: [[8, 13], [11, 13]], doorSwing: 'startLeft' },
    { points: [[14, 13], [17, 13]], doorSwing: 'startLeft' },
    { points: [[23.5, 17.5], [26.5, 17.5]], doorSwing: 'startLeft' },
    { points: [[0, 21], [0, 24]], doorSwing: 'startLeft' },
    { points: [[9, 37.5], [12, 37.5]], doorSwing: 'endRight' },
    { points: [[19.5, 54], [22.5, 54]], doorSwing: 'startLeft' },
  ],
  cracks: [
    {
      points: [[31.5, 0], [32.4, 2], [34.2, 2.9], [34.9, 4.9], [37, 5.7]],
      crackType: 'floor',
      text: 'Runs through the slab from the north wall.',
    },
    {
      points: [[36, 24.7], [38.7, 24.3], [39.7, 22.7], [42, 21.7]],
      crackType: 'diagonal',
      text: 'Starts at the corner of the window. It also shows in the brick outside.',
    },
  ],
  symbols: [{ name: 'Tree', position: [39, 41] }, { name: 'Downspout', position: [32.5, 34.5] }],
  reference: { position: [15, 25], note: 'On the tile, 2 ft 6 in from the kitchen wall' },
  soil: {
    soilUnit: 'Houston Black clay, 1 to 3 percent slopes',
    soilComponent: 'Houston Black',
    soilShrinkSwell: 'high',
  },
  surveys: [
    {
      ageDays: 302,
      status: 'complete',
      movements: [
        { center: [42, 0], radiusFt: 21, heightIn: -1.3 },
        { center: [1, 48], radiusFt: 16, heightIn: 0.52 },
        { center: [0, 0], radiusFt: 13, heightIn: -0.35 },
      ],
      crackWidthsIn: [1 / 16, 1 / 32],
      wallProfiles: [
        { wallIndex: 1, profileType: 'level', spacingFt: 4, valuesIn: [-1.3, -1.3, -1.1, -1, -0.7, -0.5, -0.4, -0.2, -0.1] },
      ],
      pins: [
        { position: [39, 3.4], caption: 'Slab crack in the primary bedroom', tags: ['Interior', 'Crack', 'Slab'], subjects: ['slabCrack'] },
        { position: [33, 23.6], caption: 'Hairline crack at the living room window', tags: ['Interior', 'Crack', 'Drywall'], subjects: ['drywallCrack'] },
      ],
      weather: { precipitationMm: 212, evapotranspirationMm: 178, droughtCategory: 'none' },
    },
    {
      ageDays: 0,
      status: 'draft',
      movements: [
        { center: [42, 0], radiusFt: 21, heightIn: -1.82 },
        { center: [1, 48], radiusFt: 16, heightIn: 0.7 },
        { center: [0, 0], radiusFt: 13, heightIn: -0.37 },
      ],
      crackWidthsIn: [3 / 16, 1 / 8],
      wallProfiles: [
        { wallIndex: 1, profileType: 'level', spacingFt: 4, valuesIn: [-1.8, -1.7, -1.6, -1.3, -1, -0.7, -0.5, -0.3, -0.2] },
      ],
      pins: [
        { position: [39, 3.4], caption: 'Slab crack in the primary bedroom', tags: ['Interior', 'Crack', 'Slab'], subjects: ['slabCrack', 'drywallCrack'] },
        { position: [33, 23.6], caption: 'Living room window, from both sides', tags: ['Crack', 'Drywall', 'Brick'], subjects: ['drywallCrack', 'brickCrack'] },
        { position: [36.5, 35], caption: 'The downspout drains beside the slab', tags: ['Exterior', 'Drainage'], subjects: ['downspout'] },
      ],
      weather: { precipitationMm: 96, evapotranspirationMm: 204, droughtCategory: 'D2' },
    },
  ],
};

interface SampleHouse extends SeedHouse {
  earlier: SurveyContent;
  later: SurveyContent;
}

/** Builds the sample house with fixed dates: Mar 12, 2026 and Jan 8, 2027. */
export function buildSampleHouse(companyData = SAMPLE_COMPANY_DATA): SampleHouse {
  const house = buildHouse(SAMPLE_HOUSE, { companyData, now: SAMPLE_NOW });
  const [earlier, later] = house.content.surveys;
  if (!earlier || !later) throw new Error('SAMPLE_HOUSE.surveys must have 2 items');
  return { ...house, earlier, later };
}
