const en = {
  title: 'Home',
  greetings: {
    morning: 'Good morning, {{name}}',
    day: 'Hello, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  fromBoard: 'From the board',
  setup: {
    title: 'Get started',
    progress: '{{completedCount}} of {{stepCount}} steps done',
    done: 'Done',
    hasOrganisationNumber: 'Fill in the association’s details',
    hasChosenModules: 'Choose features',
    hasApartments: 'Add the apartments',
    hasNews: 'Write a welcome message',
    hasInvites: 'Invite the households',
  },
};

const sv: typeof en = {
  title: 'Hem',
  greetings: {
    morning: 'God morgon, {{name}}',
    day: 'Hej, {{name}}',
    evening: 'God kväll, {{name}}',
  },
  fromBoard: 'Från styrelsen',
  setup: {
    title: 'Kom igång',
    progress: '{{completedCount}} av {{stepCount}} steg klara',
    done: 'Klart',
    hasOrganisationNumber: 'Fyll i föreningens uppgifter',
    hasChosenModules: 'Välj funktioner',
    hasApartments: 'Lägg till lägenheterna',
    hasNews: 'Skriv en välkomsthälsning',
    hasInvites: 'Bjud in hushållen',
  },
};

export const homeTranslations = { en, sv };
