const en = {
  modes: { delivery: 'Delivery', pickup: 'Pickup' },
  statuses: {
    unpaid: 'Unpaid',
    placed: 'New order',
    acknowledged: 'Confirmed',
    packed: 'Packed',
    out: 'On its way',
    ready: 'Ready for pickup',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  labels: {
    orderId: 'Order number',
    window: 'Time',
    deliveryFee: 'Delivery fee',
    total: 'Paid',
    refunded: 'Refunded',
    note: 'Message from the customer',
  },
  notifications: {
    acknowledged: 'The store has confirmed your order',
    packed: 'Your groceries are packed',
    out: 'Your groceries are on their way',
    ready: 'Your groceries are ready for pickup',
    completed: 'Your grocery order is completed',
    itemsMissing: 'Some items are missing and are being refunded',
    expired: 'Your grocery order was not paid in time',
    rejected: 'The store has declined your order. You get a full refund',
    unacknowledged: 'The store did not confirm your order. You get a full refund',
  },
};

const sv: typeof en = {
  modes: { delivery: 'Hemleverans', pickup: 'Upphämtning' },
  statuses: {
    unpaid: 'Obetald',
    placed: 'Ny beställning',
    acknowledged: 'Bekräftad',
    packed: 'Packad',
    out: 'På väg',
    ready: 'Klar att hämta',
    completed: 'Slutförd',
    cancelled: 'Avbruten',
  },
  labels: {
    orderId: 'Ordernummer',
    window: 'Tid',
    deliveryFee: 'Leveransavgift',
    total: 'Betalt',
    refunded: 'Återbetalt',
    note: 'Meddelande från kunden',
  },
  notifications: {
    acknowledged: 'Butiken har bekräftat din beställning',
    packed: 'Dina matvaror är packade',
    out: 'Dina matvaror är på väg',
    ready: 'Dina matvaror är klara att hämta',
    completed: 'Din matbeställning är slutförd',
    itemsMissing: 'Några varor saknas och betalas tillbaka',
    expired: 'Din matbeställning betalades inte i tid',
    rejected: 'Butiken har tackat nej till din beställning. Du får tillbaka hela beloppet',
    unacknowledged: 'Butiken bekräftade inte din beställning. Du får tillbaka hela beloppet',
  },
};

export const groceriesTranslations = { en, sv };
