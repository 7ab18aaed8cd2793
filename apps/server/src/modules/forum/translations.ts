const en = {
  newsTitle: 'News from the board',
  importantNewsTitle: 'Important news from the board',
  postTitle: 'New post in the forum',
  replyTitle: 'New reply in the forum',
  correctionTitle: 'Correction from the board',
  poster: 'Poster',
  formatPostBody: (authorName: string): string => `${authorName} wrote a post.`,
  formatReplyBody: (authorName: string): string =>
    `${authorName} replied in a thread that you have written in.`,
};

const sv: typeof en = {
  newsTitle: 'Nyhet från styrelsen',
  importantNewsTitle: 'Viktig nyhet från styrelsen',
  postTitle: 'Nytt inlägg i forumet',
  replyTitle: 'Nytt svar i forumet',
  correctionTitle: 'Rättelse från styrelsen',
  poster: 'Anslag',
  formatPostBody: (authorName) => `${authorName} har skrivit ett inlägg.`,
  formatReplyBody: (authorName) => `${authorName} har svarat i en tråd där du har skrivit.`,
};

export const forumTranslations = { en, sv };
