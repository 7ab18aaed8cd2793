const en = {
  title: 'Where the money goes',
  kinds: {
    bankgiro: 'New bankgiro number: {{bankgiro}}',
    payout_account: 'New payout account',
  },
  removal: 'The bankgiro number is removed',
  requester: 'Requested by',
  dueAt: 'Takes effect',
  hint: 'It takes effect earlier if another board member, who has held office for a week, approves it.',
  approve: 'Approve now',
  approveQuestion: 'Approve the change?',
  approveHint:
    'First check with the requester in person or by phone. An e-mail can be from someone else.',
  cancel: 'Cancel the change',
  empty: 'No change is waiting',
  emptyHint: 'The audit log shows earlier changes.',
  requestAccount: 'Request payment in the app',
  requestAccountQuestion: 'Request a payout account?',
  waitHint:
    'The board is notified. You can continue when a second board member has approved it, or after 72 hours.',
  errors: {
    PAYEE_CHANGE_CLOSED: 'The change has already taken effect or been cancelled.',
    PAYEE_CHANGE_APPROVER_INVALID:
      'Another board member, who has held office for at least a week, must approve it.',
    PAYOUT_ACCOUNT_NOT_APPROVED:
      'Request a payout account first, and wait until that has taken effect.',
  },
  auditActions: {
    payee_change_requested: 'Requested a new bankgiro number or payout account',
    payee_change_approved: 'Approved a new bankgiro number or payout account',
    payee_change_cancelled: 'Cancelled a new bankgiro number or payout account',
  },
};

const sv: typeof en = {
  title: 'Vart pengarna går',
  kinds: {
    bankgiro: 'Nytt bankgironummer: {{bankgiro}}',
    payout_account: 'Nytt utbetalningskonto',
  },
  removal: 'Bankgironumret tas bort',
  requester: 'Begärt av',
  dueAt: 'Börjar gälla',
  hint: 'Ändringen gäller tidigare om en annan styrelseledamot, som har haft sitt uppdrag i en vecka, godkänner den.',
  approve: 'Godkänn nu',
  approveQuestion: 'Godkänna ändringen?',
  approveHint:
    'Stäm först av med den som begärde den, på plats eller per telefon. Ett mejl kan komma från någon annan.',
  cancel: 'Stoppa ändringen',
  empty: 'Ingen ändring väntar',
  emptyHint: 'Tidigare ändringar syns i händelseloggen.',
  requestAccount: 'Begär betalning i appen',
  requestAccountQuestion: 'Begära ett utbetalningskonto?',
  waitHint:
    'Styrelsen får besked. Du kan fortsätta när en annan styrelseledamot har godkänt, eller efter 72 timmar.',
  errors: {
    PAYEE_CHANGE_CLOSED: 'Ändringen har redan börjat gälla eller stoppats.',
    PAYEE_CHANGE_APPROVER_INVALID:
      'En annan styrelseledamot, som har haft sitt uppdrag i minst en vecka, måste godkänna.',
    PAYOUT_ACCOUNT_NOT_APPROVED:
      'Begär först ett utbetalningskonto och vänta tills det har börjat gälla.',
  },
  auditActions: {
    payee_change_requested: 'Begärde nytt bankgironummer eller utbetalningskonto',
    payee_change_approved: 'Godkände nytt bankgironummer eller utbetalningskonto',
    payee_change_cancelled: 'Stoppade nytt bankgironummer eller utbetalningskonto',
  },
};

export const payeeChangesTranslations = { en, sv };
