const en = {
  title: 'Consumption',
  kinds: { water: 'Water', electricity: 'Electricity' },
  noData: 'No data',
  noReadings: 'No data yet',
  noReadingsHint:
    'Your chart appears when the board has imported readings for a whole month that you have lived here.',
  yourHousehold: 'Your household',
  median: 'Median',
  previousYear: 'Same month last year',
  estimatedCost: 'Estimated cost',
  percentBelow: '{{percent}}\u00A0% below the median',
  percentAbove: '{{percent}}\u00A0% above the median',
  nearMedian: 'Close to the median',
  medianWithheld:
    'The median is not shown, because fewer than {{minCount}} apartments reported and it could reveal a neighbour’s reading.',
  hiddenMonth: 'You see only the whole months in which you have lived here.',
  possibleLeak:
    '{{month}}: you used more than twice as much water as usual. Check for a leak, such as a running toilet.',
  reportFault: 'Report a fault',
  contest: 'Green contest {{year}}',
  contestNotStarted: 'The contest starts with the first readings of {{year}}.',
  you: 'You',
  neighbour: 'A neighbour',
  shownAs: 'Shown as {{name}}',
  points: '{{points}} pts',
  showName: 'Show my name on the leaderboard',
  showNameHint: 'You appear as “A neighbour” until someone in your household turns this on.',
  yourPoints: 'Your points',
  yourPointsHint: 'Month by month',
  noPoints: 'No points yet',
  pointsRule:
    'Each month, you get {{points}} points for using less water than the association’s median, and {{points}} for using less electricity.',
  reasons: {
    below_median: 'Below the median',
    not_below_median: 'At or above the median',
    no_data: 'No data',
  },
  importReadings: 'Import meter readings',
  chooseMeterFile: 'Choose the metering company’s file',
  importHint:
    'An Excel or CSV file with apartment number, kind, month and consumption, or Infometric’s billing file. A corrected file replaces the earlier readings.',
  period: 'Period',
  importCounts: {
    createdCount: 'New readings',
    replacedCount: 'Replaced',
    removedCount: 'Removed (empty value)',
    unchangedCount: 'Unchanged',
  },
  importWarnings: {
    skippedApartments: 'Skipped, because they are not among your apartments: {{list}}.',
    apartmentsWithHiddenMonths:
      'Residents see only whole months after their move-in date, so months will be hidden for: {{list}}. If a date is wrong, change it under Apartments.',
  },
  listWithOthers: '{{list}} and {{otherCount}} more',
  tariffs: 'Utility prices',
  tariffsHint:
    'With a price, residents see an estimated cost for each month. Leave a field empty to show no cost.',
  readings: 'Meter readings',
  readingFilters: {
    all: 'All',
    missing: 'Missing',
  },
  meters: {
    water: 'Water or cold water, m³',
    hotWater: 'Hot water, m³',
    electricity: 'Electricity, kWh',
  },
  earlierYear: 'A year earlier',
  laterYear: 'A year later',
  tariffStart: 'Applies to use from',
  tariffStartHint: 'Months that are already billed are adjusted on the next notice.',
  isBilled: 'Bill it on the monthly notice',
  isBilledHint: 'Each reading that has a price is billed once its month has ended.',
  unitPrices: {
    hotWater: 'Hot water, kr per m³, if it differs',
    water: 'Water, kr per m³',
    electricity: 'Electricity, kr per kWh',
  },
  unitPriceInvalid: 'Enter a price from 0,01 to 1 000 kr, with at most two decimals.',
  auditActions: {
    meter_readings_imported: 'Imported meter readings',
    meter_reading_corrected: 'Corrected a meter reading',
    tariffs_updated: 'Changed the utility prices',
  },
  errors: {
    CELL_READING_NEGATIVE: 'Row {{rowNumber}}: the value “{{value}}” is negative.',
    CELL_MONTH_IN_FUTURE: 'Row {{rowNumber}}: the month “{{value}}” is in the future.',
    CELL_PERIOD_INVALID:
      'Row {{rowNumber}}: the period that ends {{value}} is not within one month.',
  },
};

const sv: typeof en = {
  title: 'Förbrukning',
  kinds: { water: 'Vatten', electricity: 'El' },
  noData: 'Inga data',
  noReadings: 'Inga data än',
  noReadingsHint:
    'Diagrammet visas när styrelsen har läst in mätvärden för en hel månad som ni har bott här.',
  yourHousehold: 'Ert hushåll',
  median: 'Median',
  previousYear: 'Samma månad året innan',
  estimatedCost: 'Uppskattad kostnad',
  percentBelow: '{{percent}}\u00A0% under medianen',
  percentAbove: '{{percent}}\u00A0% över medianen',
  nearMedian: 'Nära medianen',
  medianWithheld:
    'Medianen visas inte, eftersom färre än {{minCount}} lägenheter har mätvärden och den kan avslöja en grannes förbrukning.',
  hiddenMonth: 'Ni ser bara hela månader som ni har bott här.',
  possibleLeak:
    '{{month}}: ni använde mer än dubbelt så mycket vatten som vanligt. Se efter om något läcker, till exempel en rinnande toalett.',
  reportFault: 'Gör en felanmälan',
  contest: 'Miljötävlingen {{year}}',
  contestNotStarted: 'Tävlingen börjar med de första mätvärdena för {{year}}.',
  you: 'Ni',
  neighbour: 'En granne',
  shownAs: 'Visas som {{name}}',
  points: '{{points}} p',
  showName: 'Visa mitt namn i topplistan',
  showNameHint: 'Ni visas som ”En granne” tills någon i hushållet slår på det här.',
  yourPoints: 'Era poäng',
  yourPointsHint: 'Månad för månad',
  noPoints: 'Inga poäng än',
  pointsRule:
    'Varje månad får ni {{points}} poäng om ni använder mindre vatten än föreningens median, och {{points}} om ni använder mindre el.',
  reasons: {
    below_median: 'Under medianen',
    not_below_median: 'På eller över medianen',
    no_data: 'Inga data',
  },
  importReadings: 'Importera mätvärden',
  chooseMeterFile: 'Välj filen från mätföretaget',
  importHint:
    'En Excel- eller CSV-fil med lägenhetsnummer, typ, månad och förbrukning, eller Infometrics debiteringsfil. En rättad fil ersätter de tidigare värdena.',
  period: 'Period',
  importCounts: {
    createdCount: 'Nya mätvärden',
    replacedCount: 'Ersätts',
    removedCount: 'Tas bort (tomt värde)',
    unchangedCount: 'Oförändrade',
  },
  importWarnings: {
    skippedApartments: 'Hoppas över, eftersom de inte finns bland era lägenheter: {{list}}.',
    apartmentsWithHiddenMonths:
      'Boende ser bara hela månader efter sin inflyttning, så månader döljs för: {{list}}. Om ett datum är fel kan du ändra det under Lägenheter.',
  },
  listWithOthers: '{{list}} och {{otherCount}} till',
  tariffs: 'Pris för vatten och el',
  tariffsHint:
    'Med ett pris ser de boende en uppskattad kostnad för varje månad. Lämna fältet tomt om ingen kostnad ska visas.',
  readings: 'Mätvärden',
  readingFilters: {
    all: 'Alla',
    missing: 'Saknas',
  },
  meters: {
    water: 'Vatten eller kallvatten, m³',
    hotWater: 'Varmvatten, m³',
    electricity: 'El, kWh',
  },
  earlierYear: 'Ett år tidigare',
  laterYear: 'Ett år senare',
  tariffStart: 'Gäller förbrukning från',
  tariffStartHint: 'Månader som redan är debiterade justeras på nästa avi.',
  isBilled: 'Debitera på månadsavin',
  isBilledHint: 'Varje mätvärde som har ett pris debiteras när månaden är slut.',
  unitPrices: {
    hotWater: 'Varmvatten, kr per m³, om det skiljer sig',
    water: 'Vatten, kr per m³',
    electricity: 'El, kr per kWh',
  },
  unitPriceInvalid: 'Ange ett pris mellan 0,01 och 1 000 kr, med högst två decimaler.',
  auditActions: {
    meter_readings_imported: 'Importerade mätvärden',
    meter_reading_corrected: 'Rättade ett mätvärde',
    tariffs_updated: 'Ändrade priset för vatten och el',
  },
  errors: {
    CELL_READING_NEGATIVE: 'Rad {{rowNumber}}: värdet ”{{value}}” är negativt.',
    CELL_MONTH_IN_FUTURE: 'Rad {{rowNumber}}: månaden ”{{value}}” ligger i framtiden.',
    CELL_PERIOD_INVALID:
      'Rad {{rowNumber}}: perioden som slutar {{value}} ryms inte inom en månad.',
  },
};

export const consumptionTranslations = { en, sv };
