const en = {
  documentFiled: {
    title: 'The board has filed a document for you',
    body: 'It is in your apartment’s binder.',
  },
};

const sv: typeof en = {
  documentFiled: {
    title: 'Styrelsen har lagt in ett dokument till dig',
    body: 'Det finns i lägenhetens pärm.',
  },
};

export const documentsTranslations = { en, sv };
