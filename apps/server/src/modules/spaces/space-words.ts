import type { SpaceType } from '@brf/contract/core/space-types';
import type { SpaceLabel } from './space-notices.ts';

/** The words for each type in files and in fee extras. An earlier type wins: a "laddplats i garage" is for charging. */
const WORDS_BY_TYPE: [SpaceType, RegExp][] = [
  ['charging', /ladd|elbil|charging/i],
  ['garage', /garage/i],
  ['storage', /förråd|storage/i],
  ['outdoor', /p-?plats|parkering|uteplats|utomhus|bilplats|parking|outdoor/i],
];

export function findSpaceType(text: string): SpaceType | undefined {
  return WORDS_BY_TYPE.find(([, pattern]) => pattern.test(text))?.[0];
}

/** True if a fee extra's description names this space, or its type and no number. "Parkering" covers every type but storage. */
export function isExtraForSpace(description: string, { type, spaceNumber }: SpaceLabel): boolean {
  const namedType = findSpaceType(description);
  const numbers = description
    .toLowerCase()
    .split(/[\s,.:#()]+/)
    .filter((word) => /\d/.test(word));
  const isSameType = namedType === type || (namedType === 'outdoor' && type !== 'storage');
  return isSameType && (numbers.length === 0 || numbers.includes(spaceNumber.toLowerCase()));
}
