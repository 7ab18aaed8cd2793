const en = {
  reportsTask: 'Reports to review',
  contentReported: {
    title: 'New report to review',
    body: 'A resident has reported something that a neighbour wrote.',
  },
  postingSuspended: {
    title: 'A decision from the board',
    body: 'The board has suspended your posting. You cannot write posts, comments, listings or messages. Contact the board if you have questions.',
  },
  postingRestored: {
    title: 'A decision from the board',
    body: 'You can write posts, comments, listings and messages again.',
  },
};

const sv: typeof en = {
  reportsTask: 'Anmälningar att granska',
  contentReported: {
    title: 'Ny anmälan att granska',
    body: 'En boende har anmält något som en granne har skrivit.',
  },
  postingSuspended: {
    title: 'Ett beslut från styrelsen',
    body: 'Styrelsen har stängt av dig från att skriva inlägg, kommentarer, annonser och meddelanden. Kontakta styrelsen om du har frågor.',
  },
  postingRestored: {
    title: 'Ett beslut från styrelsen',
    body: 'Du kan skriva inlägg, kommentarer, annonser och meddelanden igen.',
  },
};

export const moderationTranslations = { en, sv };
