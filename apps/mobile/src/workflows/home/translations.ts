const en = {
  title: 'Home',
  greetings: {
    morning: 'Good morning, {{name}}',
    day: 'Hello, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  fromBoard: 'From the board',
  nothingToDo: 'Nothing needs you right now',
  continueSetup: 'Finish setting up the association',
  groups: { myHome: 'My home', neighbourhood: 'Neighbourhood', association: 'The association' },
};

const sv: typeof en = {
  title: 'Hem',
  greetings: {
    morning: 'God morgon, {{name}}',
    day: 'Hej, {{name}}',
    evening: 'God kväll, {{name}}',
  },
  fromBoard: 'Från styrelsen',
  nothingToDo: 'Inget väntar på dig just nu',
  continueSetup: 'Kom igång med föreningen',
  groups: { myHome: 'Mitt boende', neighbourhood: 'Grannskapet', association: 'Föreningen' },
};

export const homeTranslations = { en, sv };
