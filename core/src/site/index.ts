export * from './coordinates';
export * from './describeSiteConditions';
export * from './parseCoordinates';
export * from './selectSiteConditions';
