const en = {
  title: 'Move-out',
  register: 'Register a move-out',
  date: 'The next household takes over',
  dateHint: 'The current household’s access ends at 00:00 on this day.',
  consequences: 'What happens',
  members: 'Lose access',
  bookingCount: 'Bookings cancelled and refunded',
  listingCount: 'Listings closed',
  orderCount: 'Service and grocery orders cancelled',
  tradeCount: 'Paid purchases and sales that continue',
  openFeeCount: 'Unpaid fees moved to the buyer',
  paidFeeCount: 'Paid fees to repay to the seller',
  privacyNote:
    'Door access, subscriptions and recurring cleaning end. The next household sees nothing of the current one’s, except documents that stay with the apartment.',
  immediateWarning: 'This takes effect at once and cannot be undone.',
  confirm: 'Register',
  buyerInvite: 'Invite code for the buyer',
  confirmQuestion: 'Register the move-out? The household is told at once.',
  scheduled: 'The current household moves out on {{date}}. The details below are for the next one.',
  undo: 'Undo the move-out',
  undoQuestion: 'Undo the move-out? The next household’s invite stops working.',
  changeDate: 'Change takeover date',
  changeDateHint: 'Both households are told of the new date.',
  cancelledNotice:
    'The board of {{associationName}} has cancelled your move-in. Contact them if that is wrong.',
  formerNotice:
    'You no longer live in {{associationName}}. Your invoices, receipts, orders and payouts remain here.',
  payouts: 'Payouts',
  noPayouts: 'No payouts',
  noPayoutsHint: 'Money from things you have sold to neighbours appears here.',
  paidOut: 'Paid out {{date}}',
  awaitingPayout: 'Not paid out yet',
  errors: {
    MOVE_OUT_ALREADY_SCHEDULED: 'A move-out is already registered. Undo it first.',
    MOVE_OUT_DATE_INVALID:
      'The household moved in on {{moveInDate}}. Choose a later date, or correct the move-in date first.',
    MOVE_OUT_NOT_SCHEDULED: 'The move-out has taken effect and cannot be undone.',
    LAST_HOUSEHOLD_MEMBER:
      'This is the household’s only member. Register a move-out under Apartments instead.',
  },
  auditActions: {
    move_out_scheduled: 'Registered a move-out',
    move_out_date_changed: 'Changed a takeover date',
    move_out_undone: 'Undid a move-out',
    member_removed: 'Removed a household member',
  },
};

const sv: typeof en = {
  title: 'Utflytt',
  register: 'Registrera utflytt',
  date: 'Tillträdesdag för nästa hushåll',
  dateHint: 'Det nuvarande hushållets åtkomst upphör kl. 00:00 den dagen.',
  consequences: 'Det här händer',
  members: 'Förlorar åtkomst',
  bookingCount: 'Bokningar som avbokas',
  listingCount: 'Annonser som stängs',
  orderCount: 'Beställningar som avbokas',
  tradeCount: 'Betalda köp och försäljningar som fortsätter',
  openFeeCount: 'Avgifter som flyttas till köparen',
  paidFeeCount: 'Betalda avgifter att återbetala',
  privacyNote:
    'Dörråtkomst, abonnemang och återkommande städning upphör. Nästa hushåll ser inget av det nuvarande, utom dokument som följer med lägenheten.',
  immediateWarning: 'Det här gäller direkt och går inte att ångra.',
  confirm: 'Registrera',
  buyerInvite: 'Inbjudningskod till köparen',
  confirmQuestion: 'Vill du registrera utflytten? Hushållet får besked direkt.',
  scheduled: 'Det nuvarande hushållet flyttar ut den {{date}} och uppgifterna nedan gäller nästa.',
  undo: 'Ångra utflytten',
  undoQuestion: 'Vill du ångra utflytten? Nästa hushålls inbjudan slutar gälla.',
  changeDate: 'Ändra tillträdesdag',
  changeDateHint: 'Båda hushållen får besked om det nya datumet.',
  cancelledNotice:
    'Styrelsen i {{associationName}} har ställt in din inflyttning. Kontakta dem om det är fel.',
  formerNotice:
    'Du bor inte längre i {{associationName}}. Dina fakturor, kvitton, beställningar och utbetalningar finns kvar här.',
  payouts: 'Utbetalningar',
  noPayouts: 'Inga utbetalningar',
  noPayoutsHint: 'Här visas pengar för sådant du har sålt till grannar.',
  paidOut: 'Utbetalt {{date}}',
  awaitingPayout: 'Inte utbetalt än',
  errors: {
    MOVE_OUT_ALREADY_SCHEDULED: 'En utflytt är redan registrerad. Ångra den först.',
    MOVE_OUT_DATE_INVALID:
      'Hushållet flyttade in {{moveInDate}}. Välj ett senare datum eller rätta inflyttningsdatumet först.',
    MOVE_OUT_NOT_SCHEDULED: 'Utflytten har trätt i kraft och går inte att ångra.',
    LAST_HOUSEHOLD_MEMBER:
      'Det här är hushållets enda medlem. Registrera i stället en utflytt under Lägenheter.',
  },
  auditActions: {
    move_out_scheduled: 'Registrerade en utflytt',
    move_out_date_changed: 'Ändrade en tillträdesdag',
    move_out_undone: 'Ångrade en utflytt',
    member_removed: 'Tog bort en hushållsmedlem',
  },
};

export const moveOutTranslations = { en, sv };
