import { deburr } from 'es-toolkit';

/** Upper bounds of the advance in Roboto (Android, the server) and Helvetica (iOS), in ems. */
const WIDTH_CLASSES: readonly [widthEm: number, characters: string][] = [
  [0.285, " !',.:;Iijl|[]‘’·"],
  [0.36, '"()-`frt{}'],
  [0.42, '*/\\°“”²'],
  [0.525, 'cksvxyz'],
  [0.57, '0123456789abdeghnopqu?$_JL'],
  [0.67, 'ABEFKPSTVXYZ#&+<=>~^−–±×'],
  [0.78, 'CDGHNOQRUw'],
  [0.89, 'Mm%жмфшщыюψω'],
  [1.02, 'W@—…ЖМФШЩЫЮ'],
];
const WIDTH_EM_BY_CHARACTER = new Map(
  WIDTH_CLASSES.flatMap(([widthEm, characters]) =>
    Array.from(characters, (character) => [character, widthEm] as const),
  ),
);

/** The advance of other characters, by the last code point of their Unicode range. */
const WIDTH_RANGES = [
  { lastCodePoint: 0x02ff, widthEm: 1 }, // Latin ligatures and signs
  { lastCodePoint: 0x036f, widthEm: 0 }, // Combining accents
  { lastCodePoint: 0x042f, widthEm: 0.78 }, // Greek, Cyrillic capitals
  { lastCodePoint: 0x06ff, widthEm: 0.64 }, // Cyrillic, Armenian, Hebrew, Arabic
  { lastCodePoint: 0x218f, widthEm: 1 }, // South and Southeast Asian scripts, punctuation
  { lastCodePoint: 0x2bff, widthEm: 1.4 }, // Symbols, which can be drawn as emoji
  { lastCodePoint: 0xffff, widthEm: 1.02 }, // Chinese, Japanese, Korean
];
const EMOJI_WIDTH_EM = 1.4;

const WEIGHT_FACTORS = { 400: 1, 500: 1.02, 700: 1.08 };

export interface Font {
  fontSizePx: number;
  fontWeight: keyof typeof WEIGHT_FACTORS;
}

function getCharacterWidthEm(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  return (
    WIDTH_EM_BY_CHARACTER.get(character) ??
    WIDTH_EM_BY_CHARACTER.get(deburr(character)) ??
    WIDTH_RANGES.find(({ lastCodePoint }) => codePoint <= lastCodePoint)?.widthEm ??
    EMOJI_WIDTH_EM
  );
}

/** Returns a width that one line of `text` does not exceed in any font of the app or the report. */
export function getMaxTextWidthPx(text: string, { fontSizePx, fontWeight }: Font): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm * fontSizePx * WEIGHT_FACTORS[fontWeight];
}
