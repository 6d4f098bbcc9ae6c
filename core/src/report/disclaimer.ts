/** Printed on every page of every report. */
export const SHORT_DISCLAIMER =
  'Measurements must be verified on site. This report gives no engineering or structural advice.';

export const DISCLAIMER_PARAGRAPHS: readonly string[] = [
  'These measurements assist trained professionals and must be verified on site before anyone relies on them. They record what could be reached and seen on the survey date, within the accuracy of the instrument.',
  'Nothing here is engineering or structural advice, a diagnosis, a repair design or a warranty. Floors and walls are rarely built perfectly level or plumb, so a difference in one survey does not by itself show movement or its cause.',
  'For an opinion on the condition or safety of a structure, consult a licensed professional engineer.',
];
