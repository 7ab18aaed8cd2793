const en = {
  sales: {
    titles: { buyer: 'Purchase', seller: 'Sale' },
    buy: 'Buy',
    priceChanged: 'The price has changed from {{previousPrice}} to {{price}}.',
    show: { buyer: 'Show purchase', seller: 'Show sale' },
    showListing: 'Show listing',
    showPayment: 'Show payment',
    buyer: 'Buyer',
    seller: 'Seller',
    statuses: {
      reserved: 'Reserved',
      expired: 'Expired',
      cancelled: 'Cancelled',
      paid: 'Paid',
      disputed: 'Problem',
      completed: 'Completed',
      refunded: 'Cancelled',
    },
    hints: {
      reserved: 'Reserved until {{time}}, while the buyer pays.',
      expired: 'The time to pay ran out. A late payment is refunded automatically.',
      cancelled: 'The reservation was cancelled. A late payment is refunded automatically.',
      paid: 'Agree on the handover. The seller gets the money when the buyer confirms delivery, or automatically on {{date}} unless a problem is reported.',
      disputed:
        'The payout is paused until the seller refunds, the buyer confirms delivery or the board decides. Otherwise the buyer is refunded on {{date}}.',
      completed: 'The sale is complete.',
      refunded: 'The sale is cancelled. A refund can take a few days to reach the buyer’s bank.',
    },
    payoutStatuses: {
      pending: 'The payout to the seller has not been sent yet.',
      succeeded: 'The payout has been sent. It can take a few days to reach the seller’s bank.',
      failed: 'The payout to the seller has failed. The board is notified.',
    },
    cancelReservation: 'Cancel reservation',
    cancelReservationQuestion: 'Cancel the reservation?',
    confirmDelivery: 'Confirm delivery',
    confirmDeliveryQuestion:
      'Have you received the item? The seller gets the money, and it cannot be undone.',
    refund: 'Cancel and refund',
    refundQuestion: 'Refund {{price}} to {{name}}? It cannot be undone.',
    reportProblem: 'Report a problem',
    problem: 'Reported problem',
    problemLabel: 'What is wrong?',
    problemHint:
      'A report pauses the payout. The seller and the board can read this, but the board cannot read your messages.',
    empty: {
      buyer: { title: 'No purchases yet', message: 'What you buy from neighbours is listed here.' },
      seller: { title: 'No sales yet', message: 'Create a listing to sell something.' },
    },
  },
  disputes: {
    title: 'Reported purchases',
    refund: 'Refund the buyer',
    payout: 'Pay the seller',
    payoutQuestion: 'Release {{price}} to {{name}}? It cannot be undone.',
    empty: 'Nothing to decide',
    emptyHint: 'You are notified when a buyer reports a problem.',
  },
};

const sv: typeof en = {
  sales: {
    titles: { buyer: 'Köp', seller: 'Försäljning' },
    buy: 'Köp',
    priceChanged: 'Priset har ändrats från {{previousPrice}} till {{price}}.',
    show: { buyer: 'Visa köpet', seller: 'Visa försäljningen' },
    showListing: 'Visa annonsen',
    showPayment: 'Visa betalningen',
    buyer: 'Köpare',
    seller: 'Säljare',
    statuses: {
      reserved: 'Reserverad',
      expired: 'Utgången',
      cancelled: 'Avbruten',
      paid: 'Betald',
      disputed: 'Problem',
      completed: 'Klar',
      refunded: 'Avbruten',
    },
    hints: {
      reserved: 'Reserverad till {{time}} medan köparen betalar.',
      expired: 'Tiden för att betala gick ut. En sen betalning återbetalas automatiskt.',
      cancelled: 'Reservationen avbröts. En sen betalning återbetalas automatiskt.',
      paid: 'Kom överens om överlämningen. Säljaren får pengarna när köparen bekräftar den, eller automatiskt den {{date}} om inget problem anmäls.',
      disputed:
        'Utbetalningen är pausad tills säljaren betalar tillbaka, köparen bekräftar eller styrelsen avgör. Annars får köparen pengarna tillbaka den {{date}}.',
      completed: 'Affären är klar.',
      refunded: 'Affären är avbruten. En återbetalning kan ta några dagar att nå köparens konto.',
    },
    payoutStatuses: {
      pending: 'Utbetalningen till säljaren är inte skickad än.',
      succeeded:
        'Utbetalningen är skickad. Det kan ta några dagar innan den syns på säljarens konto.',
      failed: 'Utbetalningen till säljaren misslyckades. Styrelsen har fått besked.',
    },
    cancelReservation: 'Avbryt reservationen',
    cancelReservationQuestion: 'Avbryta reservationen?',
    confirmDelivery: 'Jag har fått varan',
    confirmDeliveryQuestion: 'Har du fått varan? Säljaren får pengarna och det går inte att ångra.',
    refund: 'Avbryt och betala tillbaka',
    refundQuestion: 'Betala tillbaka {{price}} till {{name}}? Det går inte att ångra.',
    reportProblem: 'Anmäl ett problem',
    problem: 'Anmält problem',
    problemLabel: 'Vad är fel?',
    problemHint:
      'Utbetalningen pausas. Säljaren och styrelsen kan läsa det här, men styrelsen kan inte läsa era meddelanden.',
    empty: {
      buyer: { title: 'Inga köp än', message: 'Här samlas det du köper av dina grannar.' },
      seller: { title: 'Inget sålt än', message: 'Skapa en annons för att sälja något.' },
    },
  },
  disputes: {
    title: 'Anmälda köp',
    refund: 'Betala tillbaka till köparen',
    payout: 'Betala ut till säljaren',
    payoutQuestion: 'Betala ut {{price}} till {{name}}? Det går inte att ångra.',
    empty: 'Inget att avgöra',
    emptyHint: 'Du får en notis när en köpare anmäler ett problem.',
  },
};

export const saleTranslations = { en, sv };
