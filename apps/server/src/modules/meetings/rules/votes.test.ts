import { expect, test } from 'vitest';
import { listVotingRights, type OwnerEntry } from './votes.ts';

function createEntries(ownersByApartment: Record<number, string[]>): OwnerEntry[] {
  return Object.entries(ownersByApartment).flatMap(([apartmentNumber, names]) =>
    names.map((name) => ({
      id: apartmentNumber + name,
      personId: name,
      apartmentNumber,
      name,
      kind: 'individual' as const,
      isProtected: false,
    })),
  );
}

test.each<[string, Record<number, string[]>, [string, boolean][]]>([
  [
    'each sole owner has a vote',
    { 1: ['Alva'], 2: ['Bo'] },
    [
      ['1', false],
      ['2', false],
    ],
  ],
  ['joint owners share a vote', { 1: ['Alva', 'Erik'] }, [['1', false]]],
  ['two apartments give one vote', { 2: ['Alva'], 10: ['Alva'] }, [['2,10', false]]],
  [
    'the same joint owners have one vote',
    { 1: ['Alva', 'Erik'], 2: ['Erik', 'Alva'] },
    [['1,2', false]],
  ],
  [
    'an overlap flags both votes',
    { 1: ['Alva'], 2: ['Alva', 'Erik'], 3: ['Bo'] },
    [
      ['1', true],
      ['2', true],
      ['3', false],
    ],
  ],
])('%s', (_title, owners, expected) => {
  const rights = listVotingRights(createEntries(owners));

  expect(
    rights.map(({ apartmentNumbers, isFlagged }) => [apartmentNumbers.join(), isFlagged]),
  ).toEqual(expected);
});
