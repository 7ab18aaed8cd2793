const en = {
  titles: {
    pending: 'Check a change of where the association’s money goes',
    applied: 'The change of where the association’s money goes has taken effect',
    cancelled: 'The change of where the association’s money goes was cancelled',
  },
  cancel: 'Cancel the change',
  formatBankgiro: (name: string, bankgiro: string): string =>
    bankgiro === ''
      ? `${name} asked to remove the bankgiro number.`
      : `${name} asked to set the bankgiro number to ${bankgiro}.`,
  formatPayoutAccount: (name: string): string =>
    `${name} asked to set up a new payout account for payments in the app.`,
  formatDue: (time: string): string =>
    `It takes effect on ${time}, or earlier if a second board member approves it in the app. If the board has not decided this, cancel it here:`,
};

const sv: typeof en = {
  titles: {
    pending: 'Granska en ändring av vart föreningens pengar går',
    applied: 'Ändringen av vart föreningens pengar går har börjat gälla',
    cancelled: 'Ändringen av vart föreningens pengar går har stoppats',
  },
  cancel: 'Stoppa ändringen',
  formatBankgiro: (name, bankgiro) =>
    bankgiro === ''
      ? `${name} begärde att bankgironumret tas bort.`
      : `${name} begärde att bankgironumret ändras till ${bankgiro}.`,
  formatPayoutAccount: (name) =>
    `${name} begärde ett nytt utbetalningskonto för betalningar i appen.`,
  formatDue: (time) =>
    `Den börjar gälla ${time}, eller tidigare om en annan styrelseledamot godkänner den i appen. Stoppa den här om styrelsen inte har beslutat om den:`,
};

export const payeeChangesTranslations = { en, sv };
