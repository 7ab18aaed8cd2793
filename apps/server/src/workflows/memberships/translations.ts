const en = {
  roleChangeTitle: 'A role in the association has changed',
  roleChanges: {
    admin: 'is now an admin.',
    treasurer: 'is now treasurer.',
    board_member: 'is now a board member.',
    auditor: 'is now auditor.',
    resident: 'no longer holds an office.',
  },
  formatAppointment: (email: string) => ({
    title: 'You have a role in the association',
    body: `Install the Min BRF app and sign in with ${email}. The association is under Me.`,
  }),
};

const sv: typeof en = {
  roleChangeTitle: 'En roll i föreningen har ändrats',
  roleChanges: {
    admin: 'är nu administratör.',
    treasurer: 'är nu kassör.',
    board_member: 'är nu styrelseledamot.',
    auditor: 'är nu revisor.',
    resident: 'har inte längre något uppdrag.',
  },
  formatAppointment: (email) => ({
    title: 'Du har fått ett uppdrag i föreningen',
    body: `Installera appen Min BRF och logga in med ${email}. Föreningen finns under Jag.`,
  }),
};

export const membershipsTranslations = { en, sv };
