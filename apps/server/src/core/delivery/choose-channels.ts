import type {
  DeliveryChannel,
  LetterReason,
} from '../../infrastructure/database/schema.generated.ts';
import type { EntryRow } from '../registers/read-entries.ts';
import type { Addressees } from './notice.ts';

export type PersonContact = Pick<
  EntryRow,
  | 'personId'
  | 'relation'
  | 'email'
  | 'postalAddress'
  | 'prefersPaper'
  | 'membershipId'
  | 'noticeConsentOn'
>;

interface HouseholdContacts {
  /** The household's active memberships. */
  membershipIds: string[];
  persons: PersonContact[];
}

export interface ChannelChoice {
  channel: DeliveryChannel;
  personId: string | null;
  /** True if reaching someone else in the household is not enough. */
  isPersonal: boolean;
  letterReason: LetterReason | null;
  /** The recipients of an `app` delivery, or of the inbox copy of a formal letter. */
  membershipIds: string[];
}

function createChoice(channel: DeliveryChannel, fields: Partial<ChannelChoice>): ChannelChoice {
  return {
    channel,
    personId: null,
    isPersonal: false,
    letterReason: null,
    membershipIds: [],
    ...fields,
  };
}

function chooseRequestedLetters(persons: PersonContact[]): ChannelChoice[] {
  return persons
    .filter(({ prefersPaper }) => prefersPaper)
    .map(({ personId }) => createChoice('letter', { personId, letterReason: 'prefers_paper' }));
}

function chooseFirstChannel({ membershipIds, persons }: HouseholdContacts): ChannelChoice[] {
  if (membershipIds.length > 0) {
    return [createChoice('app', { membershipIds })];
  }
  const mailRecipients = persons.filter(({ email, prefersPaper }) => email !== '' && !prefersPaper);
  if (mailRecipients.length > 0) {
    return mailRecipients.map(({ personId }) => createChoice('mail', { personId }));
  }

  // A person without a postal address lives in the apartment.
  const occupants = persons.filter(({ postalAddress }) => postalAddress === '');
  const candidates = occupants.length > 0 ? occupants : persons;
  const hasRequestedLetter = candidates.some(({ prefersPaper }) => prefersPaper);
  const personId = candidates[0]?.personId ?? null;
  return hasRequestedLetter ? [] : [createChoice('letter', { personId, letterReason: 'no_email' })];
}

function chooseForContacts(contacts: HouseholdContacts): ChannelChoice[] {
  return [...chooseFirstChannel(contacts), ...chooseRequestedLetters(contacts.persons)];
}

/** Returns exactly one choice. */
function chooseFormalChannel(
  owner: PersonContact,
  membershipIds: string[],
  allowsElectronic: boolean,
): ChannelChoice[] {
  if (owner.prefersPaper) {
    return [createChoice('letter', { letterReason: 'prefers_paper', membershipIds })];
  }
  if (!allowsElectronic || owner.noticeConsentOn === null) {
    return [createChoice('letter', { letterReason: 'no_consent', membershipIds })];
  }
  return chooseFirstChannel({ membershipIds, persons: [owner] });
}

/**
 * Chooses the app, else e-mail, else a letter, for a household or for each of its owners. A person
 * who prefers paper always gets a letter. A household with no owner on record is reached as a whole.
 */
export function chooseChannels(
  household: HouseholdContacts,
  { to, formal }: Omit<Addressees, 'householdIds'>,
): ChannelChoice[] {
  const owners = household.persons.filter(({ relation }) => relation === 'owner');
  if (to !== 'owners' || owners.length === 0) {
    return chooseForContacts(household);
  }
  return owners.flatMap((owner) => {
    const membershipIds = household.membershipIds.filter((id) => id === owner.membershipId);
    const choices = formal
      ? chooseFormalChannel(owner, membershipIds, formal.allowsElectronic)
      : chooseForContacts({ membershipIds, persons: [owner] });
    return choices.map((choice) => ({ ...choice, personId: owner.personId, isPersonal: true }));
  });
}
