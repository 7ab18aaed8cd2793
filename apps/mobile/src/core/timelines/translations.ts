const en = {
  empty: 'No messages yet.',
  kinds: {
    message: 'Message',
    note: 'Internal note',
  },
  writeMessage: 'Write a message',
  teams: {
    board: { name: 'The board', writeNote: 'Only the board sees this' },
    staff: { name: 'Staff', writeNote: 'Only the staff see this' },
  },
  removed: {
    message: 'A message was removed',
    note: 'A note was removed',
  },
  attach: 'Attach',
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  removeFiles: 'Remove the attachments',
  options: 'Options for your text',
  remove: 'Remove',
  removeQuestion: 'Remove the text? It may already have been read.',
};

const sv: typeof en = {
  empty: 'Inga meddelanden ännu.',
  kinds: {
    message: 'Meddelande',
    note: 'Intern anteckning',
  },
  writeMessage: 'Skriv ett meddelande',
  teams: {
    board: { name: 'Styrelsen', writeNote: 'Bara styrelsen ser detta' },
    staff: { name: 'Förvaltningen', writeNote: 'Bara förvaltningen ser detta' },
  },
  removed: {
    message: 'Ett meddelande togs bort',
    note: 'En anteckning togs bort',
  },
  attach: 'Bifoga',
  photoCount_one: '{{count}} bild',
  photoCount_other: '{{count}} bilder',
  removeFiles: 'Ta bort bilagorna',
  options: 'Alternativ för din text',
  remove: 'Ta bort',
  removeQuestion: 'Ta bort texten? Den kan redan ha lästs.',
};

export const timelinesTranslations = { en, sv };
