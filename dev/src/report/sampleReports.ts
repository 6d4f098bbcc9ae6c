import {
  buildProjectContent,
  type Company,
  type CompanyData,
  createDefaultReportChoices,
  createPlanItem,
  LIMITS,
  type ReportInput,
} from '@levelmark/core';
import { encodeReportImage } from '@levelmark/server/reports/reportPhotos';
import { memoize, range } from 'es-toolkit';
import sharp from 'sharp';

import { buildHouse } from '../seed/buildHouse';
import { drawPhoto } from '../seed/drawPhoto';
import type { HouseDefinition, PhotoSubject, SurveyDefinition } from '../seed/houseDefinition';
import { drawSeedLogo } from '../seed/logo';
import { ORCHARD_LANE } from '../seed/otherHouses';
import { SAMPLE_COMPANY_DATA, SAMPLE_NOW } from '../seed/sampleCompany';
import { SAMPLE_HOUSE } from '../seed/sampleHouse';

export interface SampleReport {
  house?: HouseDefinition;
  companyData?: CompanyData;
  hasLogo?: boolean;
  message?: string;
  /** The text of a note on the latest plan. */
  planNote?: string;
}

export const MARKUP_TEXT = '</title><script>alert("x")</script><img src=x> & <b>bold';

function repeatText(text: string, length: number): string {
  return ''.padEnd(length, text);
}

function buildCompanyData(fields: Partial<Company>): CompanyData {
  return { ...SAMPLE_COMPANY_DATA, company: { ...SAMPLE_COMPANY_DATA.company, ...fields } };
}

/** Sets every short field that a user types to `name`, and every long field to `text`. */
function replaceUserText(name: string, text: string): SampleReport {
  const { members, symbols, equipment } = SAMPLE_COMPANY_DATA;
  const { details, rooms, cracks, surveys } = SAMPLE_HOUSE;
  return {
    message: text,
    planNote: text,
    companyData: {
      ...buildCompanyData({ name, address: name, phone: name, reportFooter: text }),
      members: members.map((member) => ({ ...member, name })),
      symbols: symbols.map((symbol) => ({ ...symbol, name })),
      equipment: equipment.map((instrument) => ({ ...instrument, name, serial: name })),
    },
    house: {
      ...SAMPLE_HOUSE,
      areaName: name,
      details: { ...details, clientName: name, address: name },
      rooms: rooms.map((room) => ({ ...room, label: name })),
      cracks: cracks.map((crack) => ({ ...crack, text })),
      symbols: [{ name, position: [39, 41] }],
      reference: { position: [15, 25], note: text },
      surveys: surveys.map((survey) => ({
        ...survey,
        pins: survey.pins.map((pin) => ({ ...pin, caption: text, tags: [name] })),
      })),
    },
  };
}

function defineLargeSurvey(crackCount: number, photoCount: number): HouseDefinition {
  const pins = range(photoCount / 2).map((index): SurveyDefinition['pins'][number] => ({
    position: [3 + (index % 5) * 6, 4.5 + Math.floor(index / 5) * 5.2],
    caption: `Caption ${index + 1}`,
    tags: ['Crack'],
    subjects: index % 3 === 0 ? ['slabCrack', 'downspout'] : ['drywallCrack', 'brickCrack'],
  }));
  const cracks = range(crackCount).map((index): HouseDefinition['cracks'][number] => {
    const x = 1 + (index % 4) * 7;
    const y = 1.5 + Math.floor(index / 4) * 5.2;
    return {
      points: [
        [x, y],
        [x + 3, y + 1],
      ],
      crackType: 'floor',
      text: `Crack note ${index + 1}.`,
    };
  });
  const crackWidthsIn = cracks.map(() => 1 / 16);
  return {
    ...SAMPLE_HOUSE,
    cracks,
    surveys: SAMPLE_HOUSE.surveys.slice(-1).map((survey) => ({ ...survey, crackWidthsIn, pins })),
  };
}

export const SAMPLE_REPORTS = {
  sampleHouse: {
    message: 'Thank you for having us out today. Call us with any questions about this report.',
  },
  planOnly: {
    house: {
      ...SAMPLE_HOUSE,
      rooms: [],
      doors: [],
      cracks: [],
      symbols: [],
      reference: undefined,
      surveys: [
        {
          ageDays: 0,
          status: 'draft',
          movements: [],
          crackWidthsIn: [],
          wallProfiles: [],
          pins: [],
        },
      ],
    },
  },
  basement: { house: ORCHARD_LANE },
  metricA4: {
    companyData: buildCompanyData({ units: 'metric', paperSize: 'a4', contourIntervalMm: 5 }),
  },
  noLogo: {
    hasLogo: false,
    companyData: buildCompanyData({ brandColor: '#F6C700', reportFooter: '' }),
  },
  longText: replaceUserText(
    repeatText('The Long Meadow Homeowners Association and Trust ', LIMITS.nameLength),
    repeatText(
      'The crack continues behind the cabinets and was measured at its widest point. ',
      LIMITS.textLength,
    ),
  ),
  nonLatinText: replaceUserText(
    'Muñoz Nguyễn Жилой дом 住宅',
    'Grieta en el baño, près de la façade. Трещина в стене. Ρωγμή στον τοίχο. 基礎にひび割れがあります。벽에 균열. شق في الجدار',
  ),
  markup: replaceUserText(MARKUP_TEXT, MARKUP_TEXT),
  largeSurvey: { house: defineLargeSurvey(40, 100) },
} satisfies Record<string, SampleReport>;

/** The downspout is cropped to portrait, so that a report has both orientations. */
const encodeSamplePhoto = memoize(async (subject: PhotoSubject) => {
  const photo = await drawPhoto(subject);
  return encodeReportImage(
    subject === 'downspout' ? await sharp(photo).resize(675, 900).toBuffer() : photo,
  );
});

export async function buildSampleReportInput(sample: SampleReport): Promise<ReportInput> {
  const {
    house = SAMPLE_HOUSE,
    companyData = SAMPLE_COMPANY_DATA,
    hasLogo = true,
    message = '',
    planNote,
  } = sample;
  const {
    records,
    photos,
    content: { project, surveys },
  } = buildHouse(house, { companyData, now: SAMPLE_NOW });
  const notes =
    planNote === undefined
      ? []
      : surveys.slice(-1).map(({ survey }) =>
          createPlanItem(survey, 'note', {
            kind: 'note',
            points: [{ x: 2, y: 9 }],
            text: planNote,
          }),
        );
  const content = buildProjectContent(project, [...records, ...notes]);
  const images = await Promise.all(
    photos.map(async ({ media, subject }) => [media.id, await encodeSamplePhoto(subject)] as const),
  );
  return {
    content,
    companyData,
    choices: { ...createDefaultReportChoices(content), message },
    logoSrc: hasLogo
      ? `data:image/png;base64,${(await drawSeedLogo()).toString('base64')}`
      : undefined,
    photosByMediaId: new Map(images),
  };
}
