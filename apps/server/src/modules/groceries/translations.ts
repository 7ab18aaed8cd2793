import { sharedTranslations } from '@brf/contract/translations';

const en = {
  modes: sharedTranslations.en.groceryModes,
  statuses: { ...sharedTranslations.en.groceryStatuses, placed: 'New order' },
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
  modes: sharedTranslations.sv.groceryModes,
  statuses: { ...sharedTranslations.sv.groceryStatuses, placed: 'Ny beställning' },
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
