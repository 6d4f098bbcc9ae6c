import type { CompanyData } from '../records/company';
import type { ProjectContent } from '../records/content';
import { groupSurveysBySeries, listSelectedSurveys, type ReportChoices } from './choices';
import type { Block } from './layout/blocks';
import { createPageFrame, type PageFrame, renderPages } from './layout/pageFrame';
import { paginateBlocks } from './layout/pagination';
import { PAPER_SIZES, type PaperSize } from './layout/paper';
import type { ReportContext } from './reportContext';
import type { ReportImage } from './reportPhotos';
import { buildReportTopos, type ReportTopos } from './reportTopos';
import { listIncludedSections } from './sectionOptions';
import { buildAbout } from './sections/about';
import { buildCover, buildLongMessage } from './sections/cover';
import { buildCracksAndNotes } from './sections/cracksAndNotes';
import { computeDrawingLayout, type DrawingPage, layOutDrawingPage } from './sections/drawingPage';
import { buildPhotos } from './sections/photos';
import { listPlanPages } from './sections/planPages';
import { buildSiteConditions } from './sections/siteConditions';
import { listChangePages, listElevationPages } from './sections/topoPages';
import { buildWallProfiles } from './sections/wallProfiles';

const SECTION_TITLE_HEIGHT_PX = 76;

export interface ReportInput {
  content: ProjectContent;
  companyData: CompanyData;
  choices: ReportChoices;
  /** A `data:` URI. */
  logoSrc?: string;
  photosByMediaId: ReadonlyMap<string, ReportImage>;
}

export interface ReportDocument extends PaperSize {
  html: string;
  pageCount: number;
}

interface Chapter {
  /** The entry in the cover's contents. */
  title: string;
  blocks: Block[];
}

function createContext(
  { content, companyData, choices }: ReportInput,
  frame: PageFrame,
): ReportContext {
  const selectedSurveys = listSelectedSurveys(content, choices.surveyIds);
  const latestSurvey = selectedSurveys.at(-1);
  if (!latestSurvey) {
    throw new Error(`choices.surveyIds must name a survey of project ${content.project.id}`);
  }
  const allSeries = groupSurveysBySeries(selectedSurveys);
  return {
    ...companyData,
    content,
    units: companyData.company.units,
    sections: listIncludedSections(content, choices),
    allSeries,
    surveys: allSeries.flatMap(({ latest, earlier }) => [latest, ...earlier]),
    latestSurvey,
    widthPx: frame.widthPx,
    maxBlockHeightPx: frame.bodyHeightPx - SECTION_TITLE_HEIGHT_PX,
  };
}

function listDrawingChapters(
  topos: ReportTopos,
  frame: PageFrame,
  context: ReportContext,
): Chapter[] {
  const planPages = listPlanPages(context);
  const elevationPages = listElevationPages(topos, context);
  const changePages = listChangePages(topos, context);
  const bodySize = { widthPx: frame.widthPx, heightPx: frame.bodyHeightPx };
  const layout = computeDrawingLayout([...planPages, ...elevationPages, ...changePages], bodySize);
  const layOutPages = (pages: readonly DrawingPage[]): Block[] =>
    pages.flatMap((page) => layOutDrawingPage(page, layout, context));
  return [
    { title: 'Floor plan', blocks: layOutPages(planPages) },
    { title: 'Cracks and notes', blocks: buildCracksAndNotes(topos, context) },
    { title: 'Floor elevations', blocks: layOutPages(elevationPages) },
    { title: 'Change over time', blocks: layOutPages(changePages) },
  ];
}

/** Returns the blocks of each page. The first page is the cover. */
export function layOutReport(input: ReportInput): { frame: PageFrame; pages: Block[][] } {
  const { content, companyData, choices, logoSrc, photosByMediaId } = input;
  const frame = createPageFrame({ company: companyData.company, logoSrc }, content.project);
  const context = createContext(input, frame);
  const topos = buildReportTopos(context);
  const chapters: Chapter[] = [
    { title: 'A message for you', blocks: buildLongMessage(choices.message, context) },
    ...listDrawingChapters(topos, frame, context),
    { title: 'Wall profiles', blocks: buildWallProfiles(context) },
    { title: 'Photos', blocks: buildPhotos(photosByMediaId, context) },
    { title: 'Site conditions', blocks: buildSiteConditions(context) },
    { title: 'About this report', blocks: buildAbout(topos, context) },
  ].filter(({ blocks }) => blocks.length > 0);

  const paginateReport = (getPageNumber: (chapter: Chapter) => number): Block[][] => {
    const contents = chapters.map((chapter) => ({
      title: chapter.title,
      pageNumber: getPageNumber(chapter),
    }));
    const heightPx = frame.coverBodyHeightPx;
    const cover = buildCover({ topos, message: choices.message, contents, heightPx }, context);
    return paginateBlocks([...cover, ...chapters.flatMap(({ blocks }) => blocks)], frame);
  };
  // The contents take the same space whatever their numbers, so a first pass can find them.
  const draftPages = paginateReport(() => 0);
  const pages = paginateReport(
    ({ blocks }) => draftPages.findIndex((page) => page.some((block) => block === blocks[0])) + 1,
  );
  return { frame, pages };
}

export function buildReportDocument(input: ReportInput): ReportDocument {
  const { frame, pages } = layOutReport(input);
  const paperSize = PAPER_SIZES[input.companyData.company.paperSize];
  return { ...paperSize, html: renderPages(frame, pages), pageCount: pages.length };
}
