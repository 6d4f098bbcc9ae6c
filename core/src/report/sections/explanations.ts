import { compact } from 'es-toolkit';

import { listCracks } from '../../plan/cracks';
import type { ReportContext } from '../reportContext';
import type { ReportTopos } from '../reportTopos';
import { listReportWalls } from './wallProfiles';

export interface Explanation {
  term: string;
  text: string;
}

const REFERENCE_EXPLANATION: Explanation = {
  term: 'Reference point',
  text: 'The black and white circle marks the spot that counts as 0. A minus reading is lower than that spot, and a plus reading is higher.',
};
const COLORS_EXPLANATION: Explanation = {
  term: 'Colors and lines',
  text: 'Red is lower and blue is higher. Each line joins points of equal height, so the closer the lines, the steeper the floor. Colors are not a rating.',
};
const CHANGE_EXPLANATION: Explanation = {
  term: 'Change',
  text: 'A change is a later reading minus the earlier one at the same spot. If the reference point itself moved, every change includes that movement.',
};
const LEVEL_EXPLANATION: Explanation = {
  term: 'Level profile',
  text: 'Heights along one wall, relative to the reference point, starting from the corner marked 0.',
};
const PLUMB_EXPLANATION: Explanation = {
  term: 'Plumb profile',
  text: 'How far a wall stands inward or outward at each height, relative to its base.',
};

function explainPlan({ allSeries }: ReportContext): Explanation {
  const hasCracks = allSeries.some(({ latest }) => listCracks(latest.planItems).length > 0);
  const hasPins = allSeries.some(({ latest }) => latest.photoPins.length > 0);
  const sentences = compact([
    'The house as seen from above.',
    hasCracks && 'Red lines are cracks, numbered as in their table.',
    hasPins && 'Numbered circles show where photos were taken.',
  ]);
  return { term: 'Floor plan', text: sentences.join(' ') };
}

/** Explains only what the report shows. */
export function listExplanations(topos: ReportTopos, context: ReportContext): Explanation[] {
  const hasMap = topos.elevations.length > 0;
  const profileTypes = listReportWalls(context).map(({ history }) => history.profile.profileType);
  return compact([
    context.sections.includes('plan') && explainPlan(context),
    hasMap && REFERENCE_EXPLANATION,
    hasMap && COLORS_EXPLANATION,
    topos.comparisons.some(({ change }) => change) && CHANGE_EXPLANATION,
    profileTypes.includes('level') && LEVEL_EXPLANATION,
    profileTypes.includes('plumb') && PLUMB_EXPLANATION,
  ]);
}
