const BYTES_PER_MEGABYTE = 1024 * 1024;

export const LIMITS = {
  readingsPerSurvey: 3000,
  planItemsPerSurvey: 1000,
  verticesPerOutline: 500,
  photosPerSurvey: 300,
  planExtentM: 200,
  pointsPerPlanItem: 200,
  textLength: 2000,
  nameLength: 200,
  readingMagnitudeMm: 500,
  minGridSpacingM: 0.5,
  maxGridSpacingM: 3,
  minCrackWidthMm: 0.1,
  maxCrackWidthMm: 100,
  changesPerSync: 500,
  syncBytes: 5 * BYTES_PER_MEGABYTE,
  uploadBytes: 50 * BYTES_PER_MEGABYTE,
  pdfPages: 200,
  imagePixels: 100_000_000,
  shareLinkDays: 30,
  deletedProjectDays: 30,
} as const;

export const UPLOAD_LIMIT_MESSAGE = `A file can be at most ${LIMITS.uploadBytes / BYTES_PER_MEGABYTE} MB.`;
