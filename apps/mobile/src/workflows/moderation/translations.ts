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
  report: {
    reason: 'What is wrong?',
    note: 'Tell the board more (optional)',
    hint: 'The board sees the text and your name. The author is not told who reported it.',
    messageHint: 'The board sees this message and your name, but not the rest of the conversation.',
    send: 'Send report',
    noReviewer: 'Nobody can review your report yet',
    noReviewerHint:
      'The author is the only board member in the app, and cannot see the report. It is saved until another board member joins. To have it handled now, contact someone else on the board directly.',
    sent: 'The board has your report',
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
  report: {
    reason: 'Vad är fel?',
    note: 'Berätta mer för styrelsen (valfritt)',
    hint: 'Styrelsen ser texten och ditt namn. Den som har skrivit får inte veta vem som anmälde.',
    messageHint:
      'Styrelsen ser det här meddelandet och ditt namn, men inte resten av konversationen.',
    send: 'Skicka anmälan',
    noReviewer: 'Ingen kan granska din anmälan ännu',
    noReviewerHint:
      'Den som har skrivit är den enda styrelseledamoten i appen och kan inte se anmälan. Den sparas tills ytterligare en ledamot ansluter. Kontakta någon annan i styrelsen direkt om den behöver hanteras nu.',
    sent: 'Styrelsen har fått din anmälan',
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
