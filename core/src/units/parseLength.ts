import { type LengthUnit, MM_PER_UNIT } from './conversion';

type WrittenUnit = LengthUnit | 'cm';

const MAX_TEXT_LENGTH = 60;
const MM_PER_WRITTEN_UNIT: Record<WrittenUnit, number> = { ...MM_PER_UNIT, cm: 10 };

const UNIT_SPELLINGS: [WrittenUnit, RegExp][] = [
  ['ft', /^(?:'|ft|foot|feet)$/],
  ['in', /^(?:"|in|inch|inches)$/],
  ['m', /^(?:m|meters?|metres?)$/],
  ['cm', /^(?:cm|centimeters?|centimetres?)$/],
  ['mm', /^(?:mm|millimeters?|millimetres?)$/],
];

/** The unit of the second quantity in `12' 6"` and `3 m 81 cm`. */
const MINOR_UNITS: Partial<Record<WrittenUnit, WrittenUnit>> = { ft: 'in', m: 'cm' };

const NUMBER = String.raw`(?:\d+[ -])?\d+/\d+|[\d.,]+`;
const UNIT = String.raw`[a-z]+|['"]`;
const SINGLE_PATTERN = new RegExp(String.raw`^(${NUMBER})(?: ?(${UNIT})\.?)?$`);
const COMPOUND_PATTERN = new RegExp(
  String.raw`^(\d+) ?(${UNIT})(?:\.? ?[,-] ?|\.? )?(${NUMBER})(?: ?(${UNIT})\.?)?$`,
);

/** Reduces typographic quotes, dashes, fractions and spaces to their ASCII forms. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD')}`)
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[−‐-—]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?[/⁄] ?/g, '/')
    .replace(/- /g, '-')
    .trim();
}

function parseNumber(text: string): number | null {
  const fraction = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/.exec(text);
  if (fraction) {
    const value = Number(fraction[2]) / Number(fraction[3]);
    // An improper fraction such as `61/2` is usually `6 1/2` without its space.
    return value < 1 ? Number(fraction[1] ?? 0) + value : null;
  }
  if (/^[1-9]\d{0,2}(?:,\d{3})+\.\d+$/.test(text)) return Number(text.replace(/,/g, ''));
  // The comma of `3,810` can separate either thousands or decimals.
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) return null;
  return /^(?:\d+\.?|\d*[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : null;
}

function parseUnit(text: string | undefined, defaultUnit?: WrittenUnit): WrittenUnit | undefined {
  if (text === undefined) return defaultUnit;
  return UNIT_SPELLINGS.find(([, pattern]) => pattern.test(text))?.[0];
}

function parseSingleLengthMm(text: string, defaultUnit: LengthUnit): number | null {
  const [, numberText = '', unitText] = SINGLE_PATTERN.exec(text) ?? [];
  const value = parseNumber(numberText);
  const unit = parseUnit(unitText, defaultUnit);
  return value === null || unit === undefined ? null : value * MM_PER_WRITTEN_UNIT[unit];
}

function parseCompoundLengthMm(text: string): number | null {
  const [, majorText, majorUnitText, minorText = '', minorUnitText] =
    COMPOUND_PATTERN.exec(text) ?? [];
  const majorUnit = parseUnit(majorUnitText);
  // `12' 6` means inches, but `3 m 5` can mean 3.05 m or 3.5 m.
  const minorUnit = parseUnit(minorUnitText, 'in');
  const minorValue = parseNumber(minorText);
  if (!majorUnit || !minorUnit || minorValue === null) return null;
  if (minorUnit !== MINOR_UNITS[majorUnit]) return null;

  const minorMm = minorValue * MM_PER_WRITTEN_UNIT[minorUnit];
  const majorUnitMm = MM_PER_WRITTEN_UNIT[majorUnit];
  const minorUnitCount = Math.round(majorUnitMm / MM_PER_WRITTEN_UNIT[minorUnit]);
  return minorValue < minorUnitCount ? Number(majorText) * majorUnitMm + minorMm : null;
}

/**
 * Parses a signed length as people write it: `12' 6"`, `12'-6 1/2"`, `3/16`, `3,81 m`.
 * A bare number is in `defaultUnit`. Returns null for text that is not clearly one length.
 */
export function parseLengthMm(text: string, defaultUnit: LengthUnit): number | null {
  const normalizedText = normalizeText(text);
  if (normalizedText.length > MAX_TEXT_LENGTH) return null;
  const unsignedText = normalizedText.replace(/^[+-] ?/, '');
  const lengthMm =
    parseSingleLengthMm(unsignedText, defaultUnit) ?? parseCompoundLengthMm(unsignedText);
  if (lengthMm === null || lengthMm === 0) return lengthMm;
  return normalizedText.startsWith('-') ? -lengthMm : lengthMm;
}
