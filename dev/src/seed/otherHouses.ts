import { defineRoom, type HouseDefinition, type SurveyDefinition } from './houseDefinition';

const EMPTY_HOUSE = {
  isAssigned: false,
  areaName: 'Main floor',
  rooms: [],
  doors: [],
  cracks: [],
  symbols: [],
};

const EMPTY_SURVEY: Omit<SurveyDefinition, 'ageDays'> = {
  status: 'complete',
  movements: [],
  crackWidthsIn: [],
  wallProfiles: [],
  pins: [],
};

/** One survey, with a row of proposed piers. */
// prettier-ignore
const ELM_COURT: HouseDefinition = {
  ...EMPTY_HOUSE,
  id: 'elm-court',
  details: { clientName: 'Elm Court Rentals', address: '77 Elm Ct, Unit B', notes: 'Call the tenant an hour ahead.' },
  isAssigned: true,
  outline: [[0, 0], [35, 0], [35, 45], [10, 45], [10, 27], [0, 27]],
  rooms: [
    defineRoom('Bedroom', [0, 0], [16, 14]),
    defineRoom('Bath', [16, 0], [24, 14]),
    defineRoom('Kitchen', [24, 0], [35, 14]),
    defineRoom('Living', [0, 14], [35, 27]),
    defineRoom('Den', [10, 27], [35, 45]),
  ],
  doors: [{ points: [[21, 45], [24, 45]], doorSwing: 'startLeft' }],
  cracks: [{ points: [[0, 8], [2, 7.2], [3.4, 5.4], [6, 4.6]], crackType: 'stairStep', text: 'In the brick of the west wall.' }],
  symbols: ([[-1.5, 12], [-1.5, 6], [-1.5, -1.5], [6, -1.5], [12, -1.5]] as const)
    .map((position) => ({ name: 'Proposed pier', position })),
  reference: { position: [20, 20], note: 'Middle of the living room, under the ceiling fan' },
  surveys: [
    {
      ...EMPTY_SURVEY,
      ageDays: 2,
      movements: [
        { center: [0, 0], radiusFt: 16, heightIn: -2.3 },
        { center: [35, 42], radiusFt: 14, heightIn: 0.5 },
      ],
      crackWidthsIn: [1 / 4],
      pins: [{ position: [-4.5, 9], caption: 'Stair-step crack in the west wall', tags: ['Exterior', 'Brick', 'Crack'], subjects: ['brickCrack'] }],
    },
  ],
};

/** A garage that is excluded from the topo. */
// prettier-ignore
const LAKESIDE: HouseDefinition = {
  ...EMPTY_HOUSE,
  id: 'lakeside',
  details: { clientName: 'Lakeside Trust', address: '1290 Shoreline Rd', notes: '', lat: 32.8734, lng: -96.5102 },
  outline: [[0, 0], [60, 0], [60, 46], [24, 46], [24, 33], [0, 33]],
  rooms: [
    { ...defineRoom('Garage', [0, 12], [21, 33]), isExcludedFromTopo: true },
    defineRoom('Kitchen', [0, 0], [21, 12]),
    defineRoom('Living', [21, 0], [44, 28]),
    defineRoom('Bedroom 2', [44, 0], [60, 14]),
    defineRoom('Bedroom 3', [44, 14], [60, 28]),
    defineRoom('Primary bedroom', [38, 28], [60, 46]),
  ],
  symbols: [{ name: 'Ponding', position: [63, 43] }, { name: 'A/C unit', position: [63, 20] }],
  reference: { position: [30, 15], note: 'On the hardwood, in front of the fireplace' },
  surveys: [
    {
      ...EMPTY_SURVEY,
      ageDays: 3,
      movements: [
        { center: [60, 46], radiusFt: 24, heightIn: -1.2 },
        { center: [6, 0], radiusFt: 20, heightIn: 0.5 },
      ],
    },
  ],
};

/** An outline without readings. */
// prettier-ignore
const MILL_STREET: HouseDefinition = {
  ...EMPTY_HOUSE,
  id: 'mill-street',
  details: { clientName: 'Mill Street Duplex', address: '35 Mill St', notes: '' },
  isAssigned: true,
  outline: [[10, 0], [35, 0], [35, 45], [0, 45], [0, 18], [10, 18]],
  surveys: [{ ...EMPTY_SURVEY, ageDays: 4, status: 'draft' }],
};

/** Three surveys of a bowing basement wall. */
// prettier-ignore
export const ORCHARD_LANE: HouseDefinition = {
  ...EMPTY_HOUSE,
  id: 'orchard-lane',
  details: { clientName: 'Orchard Lane Basement', address: '902 Orchard Ln', notes: 'Measure the north wall every six months.' },
  areaName: 'Basement',
  outline: [[0, 0], [40, 0], [40, 28], [0, 28]],
  rooms: [defineRoom('Utility', [0, 16], [14, 28])],
  cracks: [{ points: [[11, 0.8], [17, 1.4], [23, 0.9], [29, 1.3]], crackType: 'horizontal', text: 'In the mortar joint, 4 ft above the floor.' }],
  symbols: [{ name: 'Sump pump', position: [37, 25] }, { name: 'Stairs', position: [18, 24] }],
  reference: { position: [20, 15], note: 'At the base of the middle column' },
  surveys: [
    { ageDays: 385, growth: 0.5 },
    { ageDays: 200, growth: 0.75 },
    { ageDays: 18, growth: 1 },
  ].map(({ ageDays, growth }) => ({
    ...EMPTY_SURVEY,
    ageDays,
    movements: [{ center: [22, 2], radiusFt: 10, heightIn: 0.6 * growth }],
    crackWidthsIn: [growth / 4],
    wallProfiles: [
      {
        wallIndex: 0,
        profileType: 'plumb',
        spacingFt: 1,
        valuesIn: [0, 2, 4, 6, 7, 5, 3, 1].map((tenths) => Math.round(tenths * growth) / 10),
      },
    ],
  })),
};

export const OTHER_HOUSES = [ELM_COURT, LAKESIDE, MILL_STREET, ORCHARD_LANE];
