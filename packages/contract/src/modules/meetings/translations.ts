const en = {
  kinds: { ordinary: 'Annual meeting', extra: 'Extra general meeting' },
  majorities: {
    simple: 'More than half',
    two_thirds: 'Two thirds',
    three_quarters: 'Three quarters',
    all_voters: 'Everyone voting',
    all_members: 'All members',
  },
  results: {
    reached: 'The majority is reached.',
    not_reached: 'The majority is not reached.',
    tie: 'A tie. The chair’s vote decides, or lots in an election.',
  },
  proxyRules: {
    statute: 'A proxy must be a spouse, a cohabitant or another member.',
    relatives: 'A proxy must be a spouse, a cohabitant, a close relative or another member.',
    anyone: 'Anyone can be a proxy.',
  },
  protectedIdentity: 'Protected identity',
  agenda: 'Agenda',
  boardReply: 'The board’s reply',
  votingList: 'Voting list',
  proxyForm: 'Proxy form',
  draftMinutes: 'Draft minutes',
  byAcclamation: 'By acclamation',
  ruledIn: 'Has a vote, by the meeting’s decision',
  ruledOut: 'Has no vote, by the meeting’s decision',
  unruled: 'Unclear vote: the meeting decides',
};

const sv: typeof en = {
  kinds: { ordinary: 'Ordinarie föreningsstämma', extra: 'Extra föreningsstämma' },
  majorities: {
    simple: 'Mer än hälften',
    two_thirds: 'Två tredjedelar',
    three_quarters: 'Tre fjärdedelar',
    all_voters: 'Alla röstande',
    all_members: 'Alla medlemmar',
  },
  results: {
    reached: 'Majoriteten är uppnådd.',
    not_reached: 'Majoriteten är inte uppnådd.',
    tie: 'Lika röstetal. Ordförandens röst avgör, eller lotten vid val.',
  },
  proxyRules: {
    statute: 'Ett ombud ska vara make, maka, sambo eller en annan medlem.',
    relatives: 'Ett ombud ska vara make, maka, sambo, närstående eller en annan medlem.',
    anyone: 'Vem som helst får vara ombud.',
  },
  protectedIdentity: 'Skyddad identitet',
  agenda: 'Dagordning',
  boardReply: 'Styrelsens yttrande',
  votingList: 'Röstlängd',
  proxyForm: 'Fullmakt',
  draftMinutes: 'Utkast till protokoll',
  byAcclamation: 'Med acklamation',
  ruledIn: 'Har rösträtt enligt stämmans beslut',
  ruledOut: 'Saknar rösträtt enligt stämmans beslut',
  unruled: 'Oklar rösträtt: stämman avgör',
};

/** The texts that both the app and the printed documents use. */
export const sharedMeetingTranslations = { en, sv };
