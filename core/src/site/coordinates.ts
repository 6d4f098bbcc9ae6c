import type { Project } from '../records/project';

export interface Coordinates {
  lat: number;
  lng: number;
}

export function getProjectCoordinates({
  lat,
  lng,
}: Pick<Project, 'lat' | 'lng'>): Coordinates | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** Formats to about a metre, in the form that map apps accept: `32.77670, -96.79700`. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
