import type { MeetingDecision } from '@brf/contract/modules/meetings';
import type { VotingList } from '@brf/contract/modules/meetings/attendance';
import { sharedMeetingTranslations } from '@brf/contract/modules/meetings/translations';

type DecisionCounts = Pick<
  MeetingDecision,
  'yesCount' | 'noCount' | 'abstentionCount' | 'presentCount'
>;

const en = {
  ...sharedMeetingTranslations.en,
  tasks: {
    motions: 'Last day for motions',
    replies: 'Reply to the motions',
    notice: 'Send the meeting notice',
    documents: 'Add the annual report and the audit report',
    meeting: 'Hold and finish the general meeting',
    minutes: 'Upload the signed minutes',
    filing: 'Send the annual report to Bolagsverket',
  },
  formatEarliest: (title: string, date: string): string => `${title}, ${date} at the earliest`,
  answer: 'Answer',
  motionEvents: {
    replied: 'The board has replied to your motion',
    removed: 'The board has removed your motion from the agenda',
    cancelled: 'The meeting is cancelled. Submit your motion to the next one',
  },
  noticeTitles: {
    ordinary: 'Notice of the annual meeting',
    extra: 'Notice of an extra general meeting',
  },
  formatWelcome: (details: string): string => `You are invited to the meeting on ${details}.`,
  replacesNotice: 'This notice replaces the earlier one.',
  retractions: {
    withdrawn: {
      title: 'The meeting notice is withdrawn',
      body: 'the notice no longer applies. You will get a new one.',
    },
    cancelled: { title: 'The general meeting is cancelled', body: 'the meeting will not be held.' },
  },
  votingHeading: 'Voting and proxies',
  votingRules:
    'Each member has one vote, and joint owners share one. If you cannot come, you can send a proxy with a dated and signed authorisation.',
  formatProxyLimit: (count: number): string =>
    `A proxy can represent ${count === 1 ? 'only one member' : `at most ${count} members`}.`,
  formatMotionFrom: (name: string): string => `Motion from ${name}.`,
  proxyAction: 'Fill in and sign this form. Your proxy hands it to the board at the meeting.',
  authorisation: 'The proxy below may speak and vote for me at this meeting.',
  proxyName: 'The proxy’s name',
  proxyRelation: 'Relation to the member, or the proxy’s apartment number',
  signingDate: 'Place and date',
  formatSignature: (name: string): string => `Signature, ${name}`,
  member: 'Member',
  apartment: 'Apartment',
  attendance: 'Attendance',
  vote: 'Vote',
  formatProxy: (name: string): string => `${name} (proxy)`,
  formatVoteSummary: ({ presentCount, totalCount, proxyCount }: VotingList): string =>
    `Votes present: ${presentCount} of ${totalCount}, of which ${proxyCount} by proxy.`,
  minutes: 'Minutes',
  noDecision: 'No decision was recorded.',
  requiredMajority: 'Required majority',
  formatCounts: ({ yesCount, noCount, abstentionCount, presentCount }: DecisionCounts): string =>
    `Yes ${yesCount}, no ${noCount}, abstained ${abstentionCount}, of ${presentCount} present.`,
  signatories: ['Secretary', 'Chair', 'Attester', 'Attester'],
  votingListAppendix: 'Appendix: voting list',
  minutesReady: 'The minutes of the general meeting are ready',
};

const sv: typeof en = {
  ...sharedMeetingTranslations.sv,
  tasks: {
    motions: 'Sista dag för motioner',
    replies: 'Yttra er över motionerna',
    notice: 'Skicka kallelsen till stämman',
    documents: 'Lägg till årsredovisning och revisionsberättelse',
    meeting: 'Håll och avsluta stämman',
    minutes: 'Ladda upp det justerade protokollet',
    filing: 'Skicka årsredovisningen till Bolagsverket',
  },
  formatEarliest: (title, date) => `${title}, tidigast ${date}`,
  answer: 'Svara',
  motionEvents: {
    replied: 'Styrelsen har yttrat sig över din motion',
    removed: 'Styrelsen har tagit bort din motion från dagordningen',
    cancelled: 'Stämman är inställd. Lämna din motion till nästa stämma',
  },
  noticeTitles: {
    ordinary: 'Kallelse till ordinarie föreningsstämma',
    extra: 'Kallelse till extra föreningsstämma',
  },
  formatWelcome: (details) => `Du kallas till stämman den ${details}.`,
  replacesNotice: 'Den här kallelsen ersätter den tidigare.',
  retractions: {
    withdrawn: {
      title: 'Kallelsen till stämman är återkallad',
      body: 'kallelsen gäller inte längre. Du får en ny.',
    },
    cancelled: { title: 'Föreningsstämman är inställd', body: 'stämman blir inte av.' },
  },
  votingHeading: 'Rösträtt och ombud',
  votingRules:
    'Varje medlem har en röst, och de som äger tillsammans delar på en. Kan du inte komma får du skicka ett ombud med daterad och undertecknad fullmakt.',
  formatProxyLimit: (count) =>
    `Ett ombud får företräda ${count === 1 ? 'bara en medlem' : `högst ${count} medlemmar`}.`,
  formatMotionFrom: (name) => `Motion från ${name}.`,
  proxyAction: 'Fyll i och skriv under. Ditt ombud lämnar fullmakten till styrelsen på stämman.',
  authorisation: 'Ombudet nedan får föra min talan och rösta för mig på denna stämma.',
  proxyName: 'Ombudets namn',
  proxyRelation: 'Relation till medlemmen, eller ombudets lägenhetsnummer',
  signingDate: 'Ort och datum',
  formatSignature: (name) => `Underskrift, ${name}`,
  member: 'Medlem',
  apartment: 'Lägenhet',
  attendance: 'Närvaro',
  vote: 'Röst',
  formatProxy: (name) => `${name} (ombud)`,
  formatVoteSummary: ({ presentCount, totalCount, proxyCount }) =>
    `Närvarande röster: ${presentCount} av ${totalCount}, varav ${proxyCount} genom ombud.`,
  minutes: 'Protokoll',
  noDecision: 'Inget beslut antecknades.',
  requiredMajority: 'Majoritetskrav',
  formatCounts: ({ yesCount, noCount, abstentionCount, presentCount }) =>
    `Ja ${yesCount}, nej ${noCount}, avstod ${abstentionCount}, av ${presentCount} närvarande.`,
  signatories: ['Protokollförare', 'Ordförande', 'Justerare', 'Justerare'],
  votingListAppendix: 'Bilaga: röstlängd',
  minutesReady: 'Protokollet från stämman är klart',
};

export const meetingsTranslations = { en, sv };
