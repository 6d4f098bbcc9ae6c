import { describe, expect, it } from 'vitest';

import { appendEntryCharacter, parseEntryMm, toggleEntrySign } from './entryText';

describe('entry text', () => {
  it.each([
    ['', '.', '0.'],
    ['−', '.', '−0.'],
    ['0', '7', '7'],
    ['1.5', '.', '1.5'],
    ['1234', '5', '1234'],
    ['0.125', '5', '0.125'],
  ])('turns "%s" and key %s into "%s"', (text, character, expected) => {
    expect(appendEntryCharacter(text, character)).toBe(expected);
  });

  it.each([
    ['', '−'],
    ['1.2', '−1.2'],
    ['−1.2', '1.2'],
  ])('toggles the sign of "%s"', (text, expected) => {
    expect(toggleEntrySign(text)).toBe(expected);
  });

  it.each(['', '−'])('parses "%s" as no value', (text) => {
    expect(parseEntryMm(text, 'metric')).toBeNull();
  });

  it('parses a trailing decimal point', () => {
    expect(parseEntryMm('−2.', 'imperial')).toBe(-50.8);
  });
});
