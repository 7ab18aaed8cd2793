import { sharedTranslations } from '@brf/contract/translations';

const en = {
  modes: sharedTranslations.en.groceryModes,
  statuses: { ...sharedTranslations.en.groceryStatuses, placed: 'New order' },
  labels: {
    orderId: 'Order number',
    window: 'Time',
    deliveryFee: 'Delivery fee',
    total: 'Paid',
    credited: 'Credited',
    note: 'Message from the customer',
  },
  formatAnswerInstruction: (time: string): string =>
    `Mark the order as handed over, or cancel it, by ${time}. Without an answer the customer is refunded in full.`,
  cancelReasons: {
    expired: 'The order was not paid in time.',
    resident: 'The customer has cancelled the order.',
    rejected: 'You have cancelled the order.',
    unacknowledged: 'The order was not confirmed in time.',
    undelivered: 'The order was not marked as handed over in time.',
    membership_ended: 'The customer has left the association.',
    module_disabled: 'The association no longer offers groceries in its app.',
    refunded: 'The whole payment has gone back to the customer. Do not hand over the order.',
  },
  notifications: {
    undelivered: 'The store did not confirm the handover. You get a full refund',
    membership_ended: 'Your grocery order is cancelled, because you have moved out',
    module_disabled: 'The board has turned off Groceries, so your order is cancelled',
    refunded: 'Your grocery order is cancelled, because its payment has gone back',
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
  modes: sharedTranslations.sv.groceryModes,
  statuses: { ...sharedTranslations.sv.groceryStatuses, placed: 'Ny beställning' },
  labels: {
    orderId: 'Ordernummer',
    window: 'Tid',
    deliveryFee: 'Leveransavgift',
    total: 'Betalt',
    credited: 'Krediterat',
    note: 'Meddelande från kunden',
  },
  formatAnswerInstruction: (time) =>
    `Markera beställningen som överlämnad, eller avbryt den, senast ${time}. Utan svar får kunden tillbaka hela beloppet.`,
  cancelReasons: {
    expired: 'Beställningen betalades inte i tid.',
    resident: 'Kunden har avbeställt.',
    rejected: 'Ni har avbrutit beställningen.',
    unacknowledged: 'Beställningen bekräftades inte i tid.',
    undelivered: 'Beställningen markerades inte som överlämnad i tid.',
    membership_ended: 'Kunden har lämnat föreningen.',
    module_disabled: 'Föreningen erbjuder inte längre matvaror i sin app.',
    refunded: 'Hela betalningen har gått tillbaka till kunden. Lämna inte ut varorna.',
  },
  notifications: {
    undelivered: 'Butiken bekräftade inte överlämningen. Du får tillbaka hela beloppet',
    membership_ended: 'Din matbeställning är avbruten, eftersom du har flyttat',
    module_disabled: 'Styrelsen har stängt av Matvaror, så din beställning är avbruten',
    refunded: 'Din matbeställning är avbruten, eftersom betalningen har gått tillbaka',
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
