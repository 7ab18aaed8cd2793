import { getDiskName } from './disk-name.ts';

test.each([
  ['Stadgar[1].pdf', 'Stadgar_1_.pdf'],
  ['a|b#c%d?.pdf', 'a_b_c_d_.pdf'],
  ['../secret\\name', '__secret_name'],
  ['A\u030Arsredovisning 2026 (2).pdf', 'Årsredovisning 2026 (2).pdf'],
  ['', '_'],
])('stores %j as %j', (fileName, expectedName) => {
  expect(getDiskName(fileName)).toBe(expectedName);
});

test('shortens a long name and keeps its extension', () => {
  expect(getDiskName(`${'å'.repeat(251)}.pdf`)).toBe(`${'å'.repeat(116)}.pdf`);
});
