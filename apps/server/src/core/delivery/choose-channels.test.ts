import { expect, test } from 'vitest';
import { chooseChannels, type PersonContact } from './choose-channels.ts';

function createPerson(personId: string, fields: Partial<PersonContact> = {}): PersonContact {
  return {
    personId,
    relation: 'owner',
    email: '',
    postalAddress: '',
    prefersPaper: false,
    membershipId: null,
    noticeConsentOn: null,
    ...fields,
  };
}

const email = 'someone@example.com';
const postalAddress = 'Box 12, 111 22 Stockholm';

test.each([
  {
    title: 'a household with a member is reached in the app',
    to: 'residents',
    membershipIds: ['member'],
    persons: [createPerson('alva', { email })],
    expected: [['app', null]],
  },
  {
    title: 'a household without a member gets an e-mail per address',
    to: 'residents',
    membershipIds: [],
    persons: [createPerson('alva', { email }), createPerson('erik', { email }), createPerson('bo')],
    expected: [
      ['mail', 'alva'],
      ['mail', 'erik'],
    ],
  },
  {
    title: 'a household without an e-mail address gets one letter, to someone who lives there',
    to: 'residents',
    membershipIds: [],
    persons: [createPerson('bo', { postalAddress }), createPerson('alva'), createPerson('erik')],
    expected: [['letter', 'alva']],
  },
  {
    title: 'a household without persons gets a letter to its apartment',
    to: 'residents',
    membershipIds: [],
    persons: [],
    expected: [['letter', null]],
  },
  {
    title: 'a person who prefers paper gets a letter besides the app',
    to: 'residents',
    membershipIds: ['member'],
    persons: [createPerson('greta', { prefersPaper: true })],
    expected: [
      ['app', null],
      ['letter', 'greta'],
    ],
  },
  {
    title: 'a person who prefers paper gets one letter and no e-mail',
    to: 'residents',
    membershipIds: [],
    persons: [createPerson('greta', { prefersPaper: true, email })],
    expected: [['letter', 'greta']],
  },
  {
    title: 'each owner is reached on a channel of their own',
    to: 'owners',
    membershipIds: ['member'],
    persons: [
      createPerson('alva', { membershipId: 'member' }),
      createPerson('erik', { email }),
      createPerson('bo'),
      createPerson('tove', { relation: 'co_resident', email }),
    ],
    expected: [
      ['app', 'alva'],
      ['mail', 'erik'],
      ['letter', 'bo'],
    ],
  },
  {
    title: 'an owner whose membership is not active gets an e-mail',
    to: 'owners',
    membershipIds: [],
    persons: [createPerson('alva', { membershipId: 'member', email })],
    expected: [['mail', 'alva']],
  },
  {
    title: 'a household with no owner on record is reached as a whole',
    to: 'owners',
    membershipIds: ['member'],
    persons: [],
    expected: [['app', null]],
  },
] as const)('$title', ({ to, membershipIds, persons, expected }) => {
  const choices = chooseChannels(
    { membershipIds: [...membershipIds], persons: [...persons] },
    { to },
  );

  expect(choices.map(({ channel, personId }) => [channel, personId])).toEqual(expected);
});
