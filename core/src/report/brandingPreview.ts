import { listGridNodes } from '../elevations/grid';
import { getPositionNodeId } from '../elevations/nodeId';
import { createReading } from '../elevations/readings';
import type { Company, Member } from '../records/company';
import { buildProjectContent, type ProjectContent } from '../records/content';
import type { Point } from '../records/fields';
import { createProjectWithSurvey } from '../records/newProject';
import { createEmptyPlan, type Vertex } from '../records/plan';
import type { Size } from '../scene/viewport';
import { createDefaultReportChoices } from './choices';
import { renderPages } from './layout/pageFrame';
import { getPageSize } from './layout/paper';
import { layOutReport } from './reportDocument';

const PREVIEW_ID = 'preview';
const GRID_SPACING_M = 1.5;
const REFERENCE: Point = { x: 6, y: 4.5 };
const OUTLINE: Vertex[] = [
  { id: 'a', x: 0, y: 0 },
  { id: 'b', x: 15, y: 0 },
  { id: 'c', x: 15, y: 7.5 },
  { id: 'd', x: 9, y: 7.5 },
  { id: 'e', x: 9, y: 12 },
  { id: 'f', x: 0, y: 12 },
];

/** A floor that drops, more and more steeply, towards its top right corner. */
function getPreviewElevationMm({ x, y }: Point): number {
  return -0.14 * (x ** 2 + (12 - y) ** 2);
}

function createPreviewProject(company: Company, member: Member): ProjectContent {
  const { project, survey: firstSurvey } = createProjectWithSurvey(
    { clientName: 'Client name', address: 'Property address', notes: '' },
    { company, member, now: new Date(), createId: () => PREVIEW_ID },
  );
  const referenceNodeId = getPositionNodeId(REFERENCE);
  const survey = { ...firstSurvey, gridSpacingM: GRID_SPACING_M, referenceNodeId };
  const readings = listGridNodes(OUTLINE, GRID_SPACING_M)
    .filter(({ nodeId }) => nodeId !== referenceNodeId)
    .map((node) =>
      createReading(survey, node, getPreviewElevationMm(node) - getPreviewElevationMm(REFERENCE)),
    );
  const plan = { ...createEmptyPlan(survey), outline: OUTLINE };
  return buildProjectContent(project, [survey, plan, ...readings]);
}

/** Renders a report's cover for a generic house, to show the branding before it is saved. */
export function buildBrandingPreviewHtml(branding: {
  company: Company;
  logoSrc?: string;
}): Size & { html: string } {
  const { company, logoSrc } = branding;
  const member: Member = {
    id: PREVIEW_ID,
    companyId: company.id,
    email: '',
    name: 'Technician name',
    role: 'field',
    active: true,
  };
  const content = createPreviewProject(company, member);
  const { frame, pages } = layOutReport({
    content,
    companyData: { company, members: [member], symbols: [], equipment: [] },
    choices: createDefaultReportChoices(content),
    logoSrc,
    photosByMediaId: new Map(),
  });
  return { ...getPageSize(company), html: renderPages(frame, pages.slice(0, 1), pages.length) };
}
