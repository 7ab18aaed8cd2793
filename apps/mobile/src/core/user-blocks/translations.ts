const en = {
  title: 'Blocked neighbours',
  hint: 'You do not see what a blocked neighbour writes, and you cannot message each other. News from the board is always shown.',
  block: 'Block {{name}}',
  question: 'Hide what {{name}} writes and stop their messages? You can undo this under Me.',
  blocked: '{{name}} is blocked',
  unblock: 'Unblock',
  empty: 'You have not blocked anyone',
  emptyHint: 'To block a neighbour, open the menu on something that they have written.',
  report: 'Report to the board',
};

const sv: typeof en = {
  title: 'Blockerade grannar',
  hint: 'Du ser inte vad en blockerad granne skriver, och ni kan inte skicka meddelanden till varandra. Styrelsens nyheter visas alltid.',
  block: 'Blockera {{name}}',
  question:
    'Vill du dölja det {{name}} skriver och stoppa meddelanden? Du kan ångra dig under Jag.',
  blocked: '{{name}} är blockerad',
  unblock: 'Avblockera',
  empty: 'Du har inte blockerat någon',
  emptyHint: 'Du blockerar en granne i menyn vid något som grannen har skrivit.',
  report: 'Anmäl till styrelsen',
};

export const userBlocksTranslations = { en, sv };
