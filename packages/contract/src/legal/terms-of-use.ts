export const TERMS_SECTIONS = ['account', 'content', 'enforcement', 'trade', 'door'] as const;

const en = {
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
};

const sv: typeof en = {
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
};

export const termsOfUseTexts = { en, sv };
