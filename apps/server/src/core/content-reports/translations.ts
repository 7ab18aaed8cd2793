const en = {
  title: 'A decision from the board',
  decisions: {
    post_removed:
      'The board has removed one of your posts. Contact the board if you have questions.',
    comment_removed:
      'The board has removed one of your comments. Contact the board if you have questions.',
    listing_message_removed:
      'The board has removed one of your messages about a listing. Contact the board if you have questions.',
    report_upheld: 'What you reported has been removed.',
    report_dismissed: 'The board has reviewed what you reported and decided not to remove it.',
  },
};

const sv: typeof en = {
  title: 'Ett beslut från styrelsen',
  decisions: {
    post_removed:
      'Styrelsen har tagit bort ett av dina inlägg. Kontakta styrelsen om du har frågor.',
    comment_removed:
      'Styrelsen har tagit bort en av dina kommentarer. Kontakta styrelsen om du har frågor.',
    listing_message_removed:
      'Styrelsen har tagit bort ett av dina meddelanden om en annons. Kontakta styrelsen om du har frågor.',
    report_upheld: 'Det du anmälde har tagits bort.',
    report_dismissed: 'Styrelsen har granskat det du anmälde och beslutat att inte ta bort det.',
  },
};

export const contentReportsTranslations = { en, sv };
