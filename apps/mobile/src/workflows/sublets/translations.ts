const en = {
  title: 'Sublet',
  none: 'The apartment is not sublet.',
  record: 'Record',
  subtenantName: 'Subtenant’s name',
  firstDay: 'First day',
  lastDay: 'Last day',
  wholeApartment: 'The whole apartment',
  partOfApartment: 'Part of the apartment',
  wholeApartmentHint: 'Once the subtenant has joined, the owner cannot open the door from the app.',
  boardHint:
    'Record a sublet that the board has approved. The owner then invites the subtenant under My household.',
  ownerHint:
    'A subtenant sees none of your invoices, documents or history, and you see none of theirs.',
  joined: 'Uses the app',
  notJoined: 'Has not joined the app',
  invite: 'Invite the subtenant',
  changeEnd: 'Change the last day',
  endsNow: 'The subtenant loses access at once. This cannot be undone.',
  cancel: 'Remove the sublet',
  cancelQuestion: 'Remove the sublet?',
  auditActions: {
    sublet_recorded: 'Recorded a sublet',
    sublet_end_changed: 'Changed the end of a sublet',
  },
  errors: {
    SUBLET_PERIOD_INVALID:
      'The last day cannot be before the first day or before today, and the same owner must have the apartment the whole time.',
    SUBLET_OVERLAP: 'The apartment is already sublet during part of that period.',
    SUBLESSOR_HAS_MEMBERS: 'The owner uses the app, and invites the subtenant under My household.',
  },
};

const sv: typeof en = {
  title: 'Andrahand',
  none: 'Lägenheten är inte uthyrd i andra hand.',
  record: 'Registrera',
  subtenantName: 'Hyresgästens namn',
  firstDay: 'Första dag',
  lastDay: 'Sista dag',
  wholeApartment: 'Hela lägenheten',
  partOfApartment: 'En del av lägenheten',
  wholeApartmentHint: 'När hyresgästen har gått med kan ägaren inte öppna dörren från appen.',
  boardHint:
    'Registrera en uthyrning som styrelsen har godkänt. Ägaren bjuder sedan in hyresgästen under Mitt hushåll.',
  ownerHint:
    'Hyresgästen ser inte dina fakturor, dokument eller din historik, och du ser inte hyresgästens.',
  joined: 'Använder appen',
  notJoined: 'Har inte gått med i appen',
  invite: 'Bjud in hyresgästen',
  changeEnd: 'Ändra sista dag',
  endsNow: 'Hyresgästens tillgång upphör direkt. Det går inte att ångra.',
  cancel: 'Ta bort uthyrningen',
  cancelQuestion: 'Vill du ta bort uthyrningen?',
  auditActions: {
    sublet_recorded: 'Registrerade en andrahandsuthyrning',
    sublet_end_changed: 'Ändrade slutdatum för en andrahandsuthyrning',
  },
  errors: {
    SUBLET_PERIOD_INVALID:
      'Sista dagen kan inte vara före den första eller före i dag, och samma ägare måste ha lägenheten hela tiden.',
    SUBLET_OVERLAP: 'Lägenheten är redan uthyrd under en del av perioden.',
    SUBLESSOR_HAS_MEMBERS:
      'Ägaren använder appen och bjuder själv in hyresgästen under Mitt hushåll.',
  },
};

export const subletsTranslations = { en, sv };
