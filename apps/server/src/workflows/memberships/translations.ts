const en = {
  formatAppointment: (email: string) => ({
    title: 'You have a role in the association',
    body: `Install the Min BRF app and sign in with ${email}. The association is under Me.`,
  }),
};

const sv: typeof en = {
  formatAppointment: (email) => ({
    title: 'Du har fått ett uppdrag i föreningen',
    body: `Installera appen Min BRF och logga in med ${email}. Föreningen finns under Jag.`,
  }),
};

export const membershipsTranslations = { en, sv };
