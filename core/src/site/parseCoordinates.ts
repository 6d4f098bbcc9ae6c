import { z } from 'zod';

import { LIMITS } from '../api/limits';
import type { Coordinates } from './coordinates';

export type ParsedCoordinates = { coordinates: Coordinates } | { error: string };

interface Angle {
  valueDeg: number;
  /** Set when a hemisphere letter names the axis. */
  axis: keyof Coordinates | undefined;
  isWholeDegrees: boolean;
}

const ERRORS = {
  format: 'Enter latitude and longitude, such as 32.77670, -96.79700',
  link: 'This link has no coordinates. Press and hold the house on the map, then copy the numbers.',
  precision: 'Whole degrees are miles off. Include the decimals, such as 32.77670, -96.79700',
  latitude: 'Latitude comes first and is between −90 and 90',
  longitude: 'Longitude is between −180 and 180',
};

const DECIMAL = String.raw`(-?\d+\.\d+)`;
/** From the most to the least specific: a link can hold both its pin and the map's centre. */
const LINK_PATTERNS = [
  `.*!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${DECIMAL},[+ ]?${DECIMAL}`,
  `/(?:place|search)/${DECIMAL},[+ ]?${DECIMAL}`,
  `(?:^geo:|/@|[?&](?:ll|cp|center)=)${DECIMAL}[,~]${DECIMAL}`,
  String.raw`#map=\d+/${DECIMAL}/${DECIMAL}`,
].map((source) => new RegExp(source, 'i'));

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const SIGNED_ANGLE = `[+-]?${NUMBER}(?: ?°(?: ?${NUMBER}'(?: ?${NUMBER}")?)?)?`;
const PAIR_PATTERNS = [
  /^([^NSEW]+[NSEW])[ ,;/]*([^NSEW]+[NSEW])$/,
  /^([NSEW][^NSEW]*[^NSEW ,;/])[ ,;/]*([NSEW][^NSEW]+)$/,
  new RegExp(`^(${SIGNED_ANGLE})[ ,;/]+(${SIGNED_ANGLE})$`),
];
const ANGLE_PATTERN = new RegExp(
  `^([+-]?)(${NUMBER})(?:[° ]+(${NUMBER})(?:[' ]+(${NUMBER}) ?"?| ?')?| ?°)?$`,
);

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–—‐‑]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s()[\]\u200B-\u200F\u202A-\u202E]+/g, ' ')
    .replace(/^ ?LAT(?:ITUDE)?[ :=]*([^L]+)(?:LONGITUDE|LONG|LON|LNG)[ :=]*/, '$1')
    .replace(/[ .,;]+$/, '')
    .trim();
}

function matchPair(text: string, patterns: readonly RegExp[]): string[] | undefined {
  return patterns
    .map((pattern) => pattern.exec(text))
    .find((match) => match !== null)
    ?.slice(1);
}

function parseAngle(text: string): Angle | undefined {
  const hemisphere = /[NSEW]/.exec(text)?.[0];
  const match = ANGLE_PATTERN.exec(
    text
      .replace(/[NSEW]/, '')
      .replace(/,/g, '.')
      .trim(),
  );
  if (!match) return undefined;
  const [, sign, degrees = '', minutes = '', seconds = ''] = match;

  const hasInnerFraction =
    (degrees.includes('.') && minutes !== '') || (minutes.includes('.') && seconds !== '');
  const hasContradictorySign = sign === '-' && (hemisphere === 'N' || hemisphere === 'E');
  if (hasInnerFraction || hasContradictorySign) return undefined;
  if (Number(minutes) >= 60 || Number(seconds) > 60) return undefined;

  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  const magnitudeDeg = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  const namedAxis = hemisphere === 'N' || hemisphere === 'S' ? 'lat' : 'lng';
  return {
    valueDeg: isNegative ? -magnitudeDeg : magnitudeDeg,
    axis: hemisphere === undefined ? undefined : namedAxis,
    isWholeDegrees: !degrees.includes('.') && minutes === '',
  };
}

function parseAnglePair(pair: readonly string[]): ParsedCoordinates {
  const angles = pair.map(parseAngle);
  const [latitude, longitude] = angles[0]?.axis === 'lng' ? angles.reverse() : angles;
  if (!latitude || !longitude || latitude.axis === 'lng' || longitude.axis === 'lat') {
    return { error: ERRORS.format };
  }
  if (Math.abs(latitude.valueDeg) > 90) return { error: ERRORS.latitude };
  if (Math.abs(longitude.valueDeg) > 180) return { error: ERRORS.longitude };
  // This also rejects `32,77`, which may be one number with a decimal comma.
  if (latitude.isWholeDegrees || longitude.isWholeDegrees) return { error: ERRORS.precision };
  return { coordinates: { lat: latitude.valueDeg, lng: longitude.valueDeg } };
}

/** Parses decimal degrees, degrees with minutes and seconds, or a link copied from a map. */
export function parseCoordinates(text: string): ParsedCoordinates {
  if (text.length > LIMITS.textLength) return { error: ERRORS.format };
  const link = /(?:https?:\/\/|geo:)\S+/i.exec(text)?.[0];
  if (link !== undefined) {
    const decodedLink = link.replace(/%2C/gi, ',').replace(/%7E/gi, '~').replace(/%20/g, ' ');
    const linkPair = matchPair(decodedLink, LINK_PATTERNS);
    return linkPair ? parseAnglePair(linkPair) : { error: ERRORS.link };
  }
  const pair = matchPair(normalizeText(text), PAIR_PATTERNS);
  return pair ? parseAnglePair(pair) : { error: ERRORS.format };
}

/** A form's optional location field. Blank text gives undefined. */
export const typedCoordinatesSchema = z.string().transform((text, context) => {
  if (text.trim() === '') return undefined;
  const result = parseCoordinates(text);
  if ('coordinates' in result) return result.coordinates;
  context.addIssue({ code: 'custom', message: result.error });
  return undefined;
});
