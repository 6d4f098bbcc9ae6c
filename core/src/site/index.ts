export * from './coordinates';
export * from './describeSiteConditions';
export * from './fetchSchedule';
export * from './parseCoordinates';
export * from './selectSiteConditions';
export * from './siteValues';
