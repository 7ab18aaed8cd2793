import { expect, test } from 'vitest';
import { computeLuhnDigit } from './luhn.ts';
import { personalIdNumberSchema } from './personal-id-number.ts';

function appendCheckDigit(digits: string) {
  return digits + computeLuhnDigit(digits.slice(2));
}

test.each([
  '198501012382',
  '19850101-2382',
  '8501012382',
  '850101-2382',
  '850101 2382',
  ' 850101–2382 ',
])('normalises "%s" to twelve digits', (text) => {
  expect(personalIdNumberSchema.parse(text)).toBe('198501012382');
});

test('a plus sign selects the earlier century', () => {
  expect(personalIdNumberSchema.parse('850101+2382')).toBe('188501012382');
});

test.each([
  ['a known date', '19850161238'],
  ['an unknown month', '19850061238'],
  ['an unknown day', '19850160238'],
])('accepts a coordination number with %s', (_title, digits) => {
  expect(personalIdNumberSchema.safeParse(appendCheckDigit(digits)).success).toBe(true);
});

test.each([
  ['a wrong check digit', '19850101-2383'],
  ['month 13', appendCheckDigit('19851301238')],
  ['30 February', appendCheckDigit('19850230238')],
  ['day 92', appendCheckDigit('19850192238')],
  ['only zeros', '0000000000'],
  ['nine digits', '850101238'],
  ['no text', ''],
])('rejects %s', (_title, text) => {
  expect(personalIdNumberSchema.safeParse(text).success).toBe(false);
});
