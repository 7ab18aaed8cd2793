const en = {
  answers: {
    at_home: 'Someone is at home',
    phone_unlock: 'Unlocks from a phone',
    service_key: 'Use the service key',
    unavailable: 'The time does not work',
    none: 'No answer',
  },
  results: { done: 'Done', remark: 'Remark', no_access: 'No access', none: 'Not visited' },
  questionTitles: {
    first: (title: string) => `${title}: how do we get in?`,
    reminder: (title: string) => `Reminder: ${title}`,
    moved: (title: string) => `New time: ${title}`,
  },
  formatQuestion: (period: string) =>
    `We need to get into your apartment on ${period}. Tell the board how.`,
  formatNarrowed: (period: string) => `The visit is on ${period}. Your answer still applies.`,
  formatRecordedTitle: (title: string) => `${title}: the board has recorded your answer`,
  formatRecorded: (period: string, answer: string) =>
    `Recorded for ${period}: ${answer}. If that is wrong, change it in the app or contact the board.`,
  formatCancelledTitle: (title: string) => `Cancelled: ${title}`,
  cancelled: 'Your household no longer has this visit. Any answer that you gave no longer applies.',
  formatResultTitle: (title: string) => `Result: ${title}`,
  resultMessages: {
    done: 'Your apartment was inspected without remarks.',
    remark: 'Your apartment was inspected, with this remark:',
    no_access: 'The inspector did not get into your apartment.',
  },
  formatArrival: (title: string) => ({
    title: 'The inspector is at your door',
    body: `${title}: you chose to unlock from your phone. Lock the door again after the visit.`,
  }),
  tasks: {
    question: 'How do we get in?',
    answer: 'Answer',
    formatFinish: (title: string) => `Finish the round: ${title}`,
    formatLinkMissing: (title: string) => `The inspector has no link: ${title}`,
    round: 'Answers and results',
  },
  report: {
    apartment: 'Apartment',
    answer: 'Answer',
    result: 'Result',
    remark: 'Remark',
    hasPhoto: '(photo in the app)',
    statuses: { open: 'In progress', finished: 'Finished', cancelled: 'Cancelled' },
    visitCount: 'Apartments',
    inspectedCount: 'Inspected',
    remarkCount: 'With remarks',
    missedCount: 'Missed',
  },
};

const sv: typeof en = {
  answers: {
    at_home: 'Någon är hemma',
    phone_unlock: 'Låser upp från telefon',
    service_key: 'Använd servicenyckeln',
    unavailable: 'Tiden passar inte',
    none: 'Inget svar',
  },
  results: { done: 'Klar', remark: 'Anmärkning', no_access: 'Kom inte in', none: 'Inte besökt' },
  questionTitles: {
    first: (title) => `${title}: hur kommer vi in?`,
    reminder: (title) => `Påminnelse: ${title}`,
    moved: (title) => `Ny tid: ${title}`,
  },
  formatQuestion: (period) =>
    `Vi behöver komma in i din lägenhet den ${period}. Meddela styrelsen hur.`,
  formatNarrowed: (period) => `Besöket är den ${period}. Ditt svar gäller fortfarande.`,
  formatRecordedTitle: (title) => `${title}: styrelsen har registrerat ditt svar`,
  formatRecorded: (period, answer) =>
    `Registrerat för den ${period}: ${answer}. Om det är fel, ändra i appen eller kontakta styrelsen.`,
  formatCancelledTitle: (title) => `Inställt: ${title}`,
  cancelled:
    'Ditt hushåll har inte längre det här besöket. Har du svarat gäller svaret inte längre.',
  formatResultTitle: (title) => `Resultat: ${title}`,
  resultMessages: {
    done: 'Din lägenhet kontrollerades utan anmärkning.',
    remark: 'Din lägenhet kontrollerades, med den här anmärkningen:',
    no_access: 'Kontrollanten kom inte in i din lägenhet.',
  },
  formatArrival: (title) => ({
    title: 'Kontrollanten är vid din dörr',
    body: `${title}: du har valt att låsa upp från telefonen. Lås dörren igen efter besöket.`,
  }),
  tasks: {
    question: 'Hur kommer vi in?',
    answer: 'Svara',
    formatFinish: (title) => `Avsluta rundan: ${title}`,
    formatLinkMissing: (title) => `Kontrollanten saknar länk: ${title}`,
    round: 'Svar och resultat',
  },
  report: {
    apartment: 'Lägenhet',
    answer: 'Svar',
    result: 'Resultat',
    remark: 'Anmärkning',
    hasPhoto: '(foto i appen)',
    statuses: { open: 'Pågår', finished: 'Avslutad', cancelled: 'Inställd' },
    visitCount: 'Lägenheter',
    inspectedCount: 'Kontrollerade',
    remarkCount: 'Med anmärkning',
    missedCount: 'Missade',
  },
};

export const inspectionsTranslations = { en, sv };

// A recipient without an account has no language setting, so these two are only in Swedish.

export const letterTexts = {
  action:
    'Vi behöver komma in i din lägenhet. Kryssa för ett svar nedan och lämna det till styrelsen före besöket.',
  time: 'Tid',
  formatSlipHeading: (apartmentNumber: string) => `Svar från lägenhet ${apartmentNumber}`,
  answer: 'Hur kommer vi in?',
  tick: 'Kryssa',
  note: 'Meddelande till kontrollanten',
  signature: 'Underskrift',
};

export const inspectorMailTexts = {
  formatLink: (url: string, schedule: string) =>
    [
      'Öppna listan i din telefon. Den visar hur du kommer in i varje lägenhet, och där anger du resultatet:',
      url,
      `Aktuella tider:\n${schedule}`,
      'Svaren kan ändras fram till besöket, så använd sidan och inte en utskrift. Skicka inte länken vidare.',
    ].join('\n\n'),
  cancelled:
    'Styrelsen har ställt in rundan. Länken till listan fungerar inte längre, och de boendes svar gäller inte.',
};
