const en = {
  contentTypes: {
    post: 'Post',
    comment: 'Comment',
    listing: 'Listing',
    message: 'Private message',
  },
  reasons: {
    offensive: 'Offensive',
    harassment: 'Harassment or threats',
    spam: 'Spam or fraud',
    privacy: 'Private details',
    other: 'Something else',
  },
  messageOptions: 'Message options',
  terms: {
    title: 'Terms of use',
    account: {
      title: 'Your account',
      text: 'The app is for those who live in the association or work for it. Use your real name, and keep your sign-in codes to yourself. Your access ends when you move out or your work ends.',
    },
    content: {
      title: 'What you post',
      text: 'You are responsible for your text and photos. Threats, harassment, hate, sexual content, spam and anything illegal are never tolerated. Ask before you share a photo of someone or details about them.',
    },
    enforcement: {
      title: 'If someone breaks the rules',
      text: 'Report the content, or block its author, from its menu. The board reviews each report. It can remove content and suspend a member’s posting.',
    },
    trade: {
      title: 'Buying, selling and ordering',
      text: 'Your agreement is with the neighbour or the supplier. Describe what you offer honestly, and offer only what you have the right to sell or lend.',
    },
    door: {
      title: 'Your door',
      text: 'You are responsible for the guests that you let in. Always keep another way to open the door, since the app needs a charged phone and a connection.',
    },
  },
  report: {
    title: 'Report to the board',
    reason: 'What is wrong?',
    note: 'Tell the board more (optional)',
    hint: 'The board sees the text and your name. The author is not told who reported it.',
    messageHint: 'The board sees this message and your name, but not the rest of the conversation.',
    send: 'Send report',
    sent: 'The board has your report',
  },
  blocks: {
    title: 'Blocked neighbours',
    hint: 'You do not see what a blocked neighbour writes, and you cannot message each other. News from the board is always shown.',
    block: 'Block {{name}}',
    question: 'Hide what {{name}} writes and stop their messages? You can undo this under Me.',
    blocked: '{{name}} is blocked',
    unblock: 'Unblock',
    empty: 'You have not blocked anyone',
    emptyHint: 'To block a neighbour, open the menu on something that they have written.',
  },
  queue: {
    title: 'Reported content',
    options: 'Options for {{name}}',
    reporter: 'Reported by {{name}}',
    openPost: 'Open the post',
    openListing: 'Open the listing',
    dismiss: 'Keep the content',
    dismissQuestion: 'Close the report and keep the content?',
    remove: 'Remove the content',
    removeQuestion: 'Remove this for everyone? It cannot be undone.',
    empty: 'Nothing to review',
    emptyHint: 'You get a notification when a resident reports something.',
  },
  suspensions: {
    title: 'Suspensions',
    hint: 'A suspended member cannot write posts, comments, listings or messages. Everything else works as usual.',
    filters: { all: 'All members', suspended: 'Suspended' },
    suspended: 'Suspended',
    suspend: 'Suspend',
    question: 'Suspend {{name}} from posting? They are notified.',
    restore: 'Lift',
    restoreQuestion: 'Let {{name}} post again?',
    empty: 'Nobody is suspended',
    emptyHint: 'Every member can write in the forum and the marketplace.',
  },
  auditLog: {
    title: 'Audit log',
    operator: 'The operator',
    empty: 'Nothing has been logged',
    emptyHint: 'What the board changes in the app is listed here.',
  },
  auditActions: {
    report_upheld: 'Upheld a report about a member',
    report_dismissed: 'Dismissed a report about a member',
    posting_suspended: 'Suspended a member from posting',
    posting_restored: 'Lifted a suspension',
  },
  errors: {
    POSTING_SUSPENDED:
      'The board has suspended your posting. Contact the board if you have questions.',
    MESSAGING_BLOCKED: 'You cannot send messages to this neighbour.',
    TARGET_IS_CALLER: 'You cannot do this to your own account.',
  },
};

const sv: typeof en = {
  contentTypes: {
    post: 'Inlägg',
    comment: 'Kommentar',
    listing: 'Annons',
    message: 'Privat meddelande',
  },
  reasons: {
    offensive: 'Stötande',
    harassment: 'Trakasserier eller hot',
    spam: 'Reklam eller bedrägeri',
    privacy: 'Privata uppgifter',
    other: 'Något annat',
  },
  messageOptions: 'Alternativ för meddelandet',
  terms: {
    title: 'Användarvillkor',
    account: {
      title: 'Ditt konto',
      text: 'Appen är till för dig som bor i föreningen eller arbetar åt den. Använd ditt riktiga namn och håll dina inloggningskoder för dig själv. Din tillgång upphör när du flyttar eller uppdraget tar slut.',
    },
    content: {
      title: 'Det du publicerar',
      text: 'Du ansvarar för dina texter och foton. Hot, trakasserier, hat, sexuellt innehåll, spam och olagligheter accepteras aldrig. Fråga innan du delar ett foto av någon eller uppgifter om någon.',
    },
    enforcement: {
      title: 'Om någon bryter mot reglerna',
      text: 'Anmäl innehållet eller blockera avsändaren i menyn bredvid. Styrelsen granskar varje anmälan och kan ta bort innehåll och stänga av en medlem från att skriva.',
    },
    trade: {
      title: 'Köpa, sälja och beställa',
      text: 'Ditt avtal är med grannen eller leverantören. Beskriv det du erbjuder ärligt, och erbjud bara sådant som du har rätt att sälja eller låna ut.',
    },
    door: {
      title: 'Din dörr',
      text: 'Du ansvarar för de gäster du släpper in. Ha alltid ett annat sätt att öppna dörren, eftersom appen behöver en laddad telefon och uppkoppling.',
    },
  },
  report: {
    title: 'Anmäl till styrelsen',
    reason: 'Vad är fel?',
    note: 'Berätta mer för styrelsen (valfritt)',
    hint: 'Styrelsen ser texten och ditt namn. Den som har skrivit får inte veta vem som anmälde.',
    messageHint:
      'Styrelsen ser det här meddelandet och ditt namn, men inte resten av konversationen.',
    send: 'Skicka anmälan',
    sent: 'Styrelsen har fått din anmälan',
  },
  blocks: {
    title: 'Blockerade grannar',
    hint: 'Du ser inte vad en blockerad granne skriver, och ni kan inte skicka meddelanden till varandra. Styrelsens nyheter visas alltid.',
    block: 'Blockera {{name}}',
    question:
      'Vill du dölja det {{name}} skriver och stoppa meddelanden? Du kan ångra dig under Jag.',
    blocked: '{{name}} är blockerad',
    unblock: 'Avblockera',
    empty: 'Du har inte blockerat någon',
    emptyHint: 'Du blockerar en granne i menyn vid något som grannen har skrivit.',
  },
  queue: {
    title: 'Anmält innehåll',
    options: 'Alternativ för {{name}}',
    reporter: 'Anmält av {{name}}',
    openPost: 'Öppna inlägget',
    openListing: 'Öppna annonsen',
    dismiss: 'Behåll innehållet',
    dismissQuestion: 'Vill du avsluta anmälan och behålla innehållet?',
    remove: 'Ta bort innehållet',
    removeQuestion: 'Vill du ta bort det här för alla? Det går inte att ångra.',
    empty: 'Inget att granska',
    emptyHint: 'Du får en notis när en boende anmäler något.',
  },
  suspensions: {
    title: 'Avstängningar',
    hint: 'Den som är avstängd kan inte skriva inlägg, kommentarer, annonser eller meddelanden. Allt annat fungerar som vanligt.',
    filters: { all: 'Alla medlemmar', suspended: 'Avstängda' },
    suspended: 'Avstängd',
    suspend: 'Stäng av',
    question: 'Vill du stänga av {{name}} från att skriva? Personen får besked.',
    restore: 'Häv',
    restoreQuestion: 'Vill du låta {{name}} skriva igen?',
    empty: 'Ingen är avstängd',
    emptyHint: 'Alla medlemmar kan skriva i forumet och i Köp & låna.',
  },
  auditLog: {
    title: 'Händelselogg',
    operator: 'Driftansvarig',
    empty: 'Inget har loggats',
    emptyHint: 'Här visas det som styrelsen ändrar i appen.',
  },
  auditActions: {
    report_upheld: 'Godtog en anmälan mot en medlem',
    report_dismissed: 'Avslog en anmälan mot en medlem',
    posting_suspended: 'Stängde av en medlem från att skriva',
    posting_restored: 'Hävde en avstängning',
  },
  errors: {
    POSTING_SUSPENDED:
      'Styrelsen har stängt av dig från att skriva. Kontakta styrelsen om du har frågor.',
    MESSAGING_BLOCKED: 'Du kan inte skicka meddelanden till den här grannen.',
    TARGET_IS_CALLER: 'Du kan inte göra det här med ditt eget konto.',
  },
};

export const moderationTranslations = { en, sv };
