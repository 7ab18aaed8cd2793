const en = {
  modules: 'Features',
  disableLocksQuestion: 'Turning Door off ends all guest access for good. Continue?',
  modulesHint: 'Residents see only the features that are on. Turning one off deletes nothing.',
  moduleDescriptions: {
    forum: 'Posts between neighbours. News is always on.',
    documents: 'Documents for the association and each apartment',
    contacts: 'The board, the caretaker and neighbours',
    messages: 'Private conversations between a household and the board',
    events: 'Cleaning days and parties, with sign-up and reminders',
    faults: 'Residents report faults and follow them',
    bookings: 'Laundry room, sauna and guest apartment',
    fees: 'Leave off if a property manager sends the invoices',
    gym: 'A subscription that is invoiced monthly',
    marketplace: 'Sell, lend and give away',
    'service-orders': 'Tradespeople and cleaning with ROT and RUT',
    groceries: 'Delivery or pickup from a store',
    locks: 'Remote unlocking and guest access',
    consumption: 'Water, electricity and the green contest',
  },
};

const sv: typeof en = {
  modules: 'Funktioner',
  disableLocksQuestion: 'Om du stänger av Dörr slutar alla gästkoder att gälla. Vill du fortsätta?',
  modulesHint:
    'De boende ser bara påslagna funktioner. Inget raderas när du stänger av en funktion.',
  moduleDescriptions: {
    forum: 'Inlägg mellan grannar. Nyheter är alltid på.',
    documents: 'Dokument för föreningen och varje lägenhet',
    contacts: 'Styrelse, fastighetsskötare och grannar',
    messages: 'Privata ärenden mellan ett hushåll och styrelsen',
    events: 'Städdagar och fester, med anmälan och påminnelse',
    faults: 'De boende anmäler fel och följer ärendet',
    bookings: 'Tvättstuga, bastu och gästlägenhet',
    fees: 'Behövs inte om en förvaltare skickar avierna',
    gym: 'Ett abonnemang som faktureras varje månad',
    marketplace: 'Sälj, låna ut och skänk',
    'service-orders': 'Hantverkare och städning med ROT och RUT',
    groceries: 'Hemleverans eller upphämtning i butik',
    locks: 'Lås upp på distans och släpp in gäster',
    consumption: 'Vatten, el och miljötävlingen',
  },
};

export const moduleSettingsTranslations = { en, sv };
