const en = {
  faultCategories: {
    plumbing: 'Water and drains',
    heating: 'Heating',
    ventilation: 'Ventilation',
    electricity: 'Power and lighting',
    appliances: 'Appliances',
    doors: 'Doors and windows',
    lift: 'Lift',
    pests: 'Pests',
    other: 'Other',
  },
  spaceTypes: {
    garage: 'Garage',
    outdoor: 'Parking',
    charging: 'Charging space',
    storage: 'Storage',
  },
  workTypes: {
    load_bearing: 'Load-bearing walls or floors',
    pipes: 'Pipes for water, drains, heating or gas',
    ventilation: 'Ventilation, including a kitchen fan',
    fire_safety: 'A fireplace, a flue or fire protection',
    heritage: 'Details of historical value',
    other_substantial: 'Another substantial change',
  },
  invoiceKinds: {
    fee: 'Monthly fee',
    gym: 'Gym membership',
    booking: 'Booking',
    market: 'Purchase',
    service: 'Service',
    grocery: 'Groceries',
  },
  groceryModes: { delivery: 'Delivery', pickup: 'Pickup' },
  groceryStatuses: {
    unpaid: 'Unpaid',
    placed: 'Placed',
    acknowledged: 'Confirmed',
    packed: 'Packed',
    out: 'On its way',
    ready: 'Ready for pickup',
    disputed: 'Not received',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  deletionBlockers: {
    last_admin: 'You are the association’s only admin. Make another member an admin first.',
    unpaid_invoice:
      'You have an unpaid purchase. Pay it under Payments in the app, or contact the board.',
    pending_payment: 'A payment is in progress. It completes or expires within two hours.',
    open_trade:
      'A sale, a purchase or an order is not complete. Finish or cancel it first. A paid sale completes by itself after 14 days.',
    open_loan:
      'You have borrowed something from a neighbour. Return it, and ask the owner to mark it as returned.',
    pending_refund: 'A refund is on its way to you. Contact the board if it is delayed.',
    pending_payout: 'A payout is on its way to you. Contact the board if it is delayed.',
  },
};

const sv: typeof en = {
  faultCategories: {
    plumbing: 'Vatten och avlopp',
    heating: 'Värme',
    ventilation: 'Ventilation',
    electricity: 'El och belysning',
    appliances: 'Vitvaror',
    doors: 'Dörrar och fönster',
    lift: 'Hiss',
    pests: 'Skadedjur',
    other: 'Övrigt',
  },
  spaceTypes: {
    garage: 'Garageplats',
    outdoor: 'P-plats',
    charging: 'Laddplats',
    storage: 'Förråd',
  },
  workTypes: {
    load_bearing: 'Bärande väggar eller bjälklag',
    pipes: 'Ledningar för vatten, avlopp, värme eller gas',
    ventilation: 'Ventilation, även köksfläkt',
    fire_safety: 'Eldstad, rökkanal eller brandskydd',
    heritage: 'Kulturhistoriskt värdefulla detaljer',
    other_substantial: 'Annan väsentlig förändring',
  },
  invoiceKinds: {
    fee: 'Månadsavgift',
    gym: 'Gymkort',
    booking: 'Bokning',
    market: 'Köp',
    service: 'Tjänst',
    grocery: 'Matvaror',
  },
  groceryModes: { delivery: 'Hemleverans', pickup: 'Upphämtning' },
  groceryStatuses: {
    unpaid: 'Obetald',
    placed: 'Beställd',
    acknowledged: 'Bekräftad',
    packed: 'Packad',
    out: 'På väg',
    ready: 'Klar att hämta',
    disputed: 'Inte mottagen',
    completed: 'Slutförd',
    cancelled: 'Avbruten',
  },
  deletionBlockers: {
    last_admin: 'Du är föreningens enda administratör. Gör någon annan till administratör först.',
    unpaid_invoice:
      'Du har ett obetalt köp. Betala det under Betalningar i appen eller kontakta styrelsen.',
    pending_payment: 'En betalning pågår. Den slutförs eller avbryts inom två timmar.',
    open_trade:
      'En försäljning, ett köp eller en beställning är inte klar. Slutför eller avbryt den först. En betald affär slutförs av sig själv efter 14 dagar.',
    open_loan:
      'Du har lånat något av en granne. Lämna tillbaka det och be ägaren markera det som återlämnat.',
    pending_refund: 'En återbetalning är på väg till dig. Kontakta styrelsen om den dröjer.',
    pending_payout: 'En utbetalning är på väg till dig. Kontakta styrelsen om den dröjer.',
  },
};

/** Texts that appear both in the app and in the server's notifications, pages and PDFs. */
export const sharedTranslations = { en, sv };
