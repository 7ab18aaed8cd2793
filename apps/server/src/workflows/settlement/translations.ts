const en = {
  restricted: {
    title: 'Payments in the app are stopped',
    body: 'The payment service needs more details about the account that receives the money. Nobody can pay to it until you have given them.',
  },
  disputeOpened: {
    title: 'A card payment is disputed',
    formatBody: (amount: string, invoiceNumber: number): string =>
      `Invoice ${invoiceNumber}: the payer has asked their bank for ${amount} back.`,
  },
  payeeAnswers: 'Answer in your account at the payment service, before the date that it shows.',
  operatorAnswers: 'The operator answers the bank. Send them anything that proves the delivery.',
  chargebackReturned: {
    title: 'A disputed payment has come back',
    formatBody: (amount: string, invoiceNumber: number): string =>
      `Invoice ${invoiceNumber}: the bank has changed its decision and returned ${amount}. If the purchase was cancelled, the payer is refunded.`,
  },
};

const sv: typeof en = {
  restricted: {
    title: 'Betalningar i appen är stoppade',
    body: 'Betaltjänsten behöver fler uppgifter om kontot som tar emot pengarna. Ingen kan betala till det förrän du har lämnat dem.',
  },
  disputeOpened: {
    title: 'En kortbetalning har reklamerats',
    formatBody: (amount, invoiceNumber) =>
      `Faktura ${invoiceNumber}: betalaren har begärt ${amount} tillbaka från sin bank.`,
  },
  payeeAnswers: 'Svara på ert konto hos betaltjänsten före det datum som visas där.',
  operatorAnswers: 'Driftansvarig svarar banken. Skicka dit allt som styrker leveransen.',
  chargebackReturned: {
    title: 'En reklamerad betalning har kommit tillbaka',
    formatBody: (amount, invoiceNumber) =>
      `Faktura ${invoiceNumber}: banken har ändrat sitt beslut och betalat tillbaka ${amount}. Om köpet har hävts får betalaren pengarna.`,
  },
};

export const settlementTranslations = { en, sv };
