const en = {
  settings: 'Association details',
  name: 'Name',
  organisationNumber: 'Organisation number',
  organisationNumberInvalid: 'Check the organisation number. It has ten digits.',
  timeZone: 'Time zone',
  timeZones: {
    'Europe/Stockholm': 'Stockholm',
    'Europe/Helsinki': 'Helsinki',
    'Europe/London': 'London',
  },
  moduleNames: {
    forum: 'Forum',
    documents: 'Binder',
    contacts: 'Contacts',
    faults: 'Fault reports',
    bookings: 'Bookings',
    fees: 'Monthly fees',
    gym: 'Gym membership',
    marketplace: 'Marketplace',
    'service-orders': 'Services',
    groceries: 'Groceries',
    locks: 'Door',
    consumption: 'Consumption',
  },
  roles: {
    resident: 'Resident',
    subtenant: 'Subtenant',
    admin: 'Admin',
    treasurer: 'Treasurer',
    board_member: 'Board member',
    auditor: 'Auditor',
    caretaker: 'Caretaker',
    former_resident: 'Moved out',
  },
  errors: {
    PAYMENT_PROVIDER_MISSING:
      'This needs payment in the app, which the operator of the service has not set up.',
    LOCK_GATEWAY_MISSING:
      'This needs a connection to your locks, which the operator of the service has not set up.',
    OFFICE_END_INVALID: 'Choose an end date after today.',
    LAST_ADMIN:
      'The association needs an admin without an end date. Make someone else admin first.',
  },
  auditActions: {
    association_updated: 'Changed the association’s details',
    module_enabled: 'Turned on a feature',
    module_disabled: 'Turned off a feature',
    admin_role_granted: 'Made a member admin',
    admin_role_revoked: 'Removed an admin role',
    treasurer_role_granted: 'Appointed a treasurer',
    board_member_role_granted: 'Appointed a board member',
    auditor_role_granted: 'Appointed an auditor',
    role_revoked: 'Removed a role',
  },
};

const sv: typeof en = {
  settings: 'Föreningens uppgifter',
  name: 'Namn',
  organisationNumber: 'Organisationsnummer',
  organisationNumberInvalid: 'Kontrollera organisationsnumret. Det har tio siffror.',
  timeZone: 'Tidszon',
  timeZones: {
    'Europe/Stockholm': 'Stockholm',
    'Europe/Helsinki': 'Helsingfors',
    'Europe/London': 'London',
  },
  moduleNames: {
    forum: 'Forum',
    documents: 'Pärm',
    contacts: 'Kontakter',
    faults: 'Felanmälan',
    bookings: 'Bokningar',
    fees: 'Månadsavgifter',
    gym: 'Gymkort',
    marketplace: 'Köp & låna',
    'service-orders': 'Tjänster',
    groceries: 'Matvaror',
    locks: 'Dörr',
    consumption: 'Förbrukning',
  },
  roles: {
    resident: 'Boende',
    subtenant: 'Andrahandshyresgäst',
    admin: 'Administratör',
    treasurer: 'Kassör',
    board_member: 'Ledamot',
    auditor: 'Revisor',
    caretaker: 'Fastighetsskötare',
    former_resident: 'Utflyttad',
  },
  errors: {
    PAYMENT_PROVIDER_MISSING:
      'Det här kräver betalning i appen, som tjänstens driftansvariga inte har aktiverat.',
    LOCK_GATEWAY_MISSING:
      'Det här kräver en koppling till era lås, som tjänstens driftansvariga inte har aktiverat.',
    OFFICE_END_INVALID: 'Välj ett slutdatum efter i dag.',
    LAST_ADMIN: 'Föreningen måste ha en administratör utan slutdatum. Utse någon annan först.',
  },
  auditActions: {
    association_updated: 'Ändrade föreningens uppgifter',
    module_enabled: 'Slog på en funktion',
    module_disabled: 'Stängde av en funktion',
    admin_role_granted: 'Utsåg en administratör',
    admin_role_revoked: 'Tog bort en administratörsroll',
    treasurer_role_granted: 'Utsåg en kassör',
    board_member_role_granted: 'Utsåg en ledamot',
    auditor_role_granted: 'Utsåg en revisor',
    role_revoked: 'Tog bort en roll',
  },
};

export const associationsTranslations = { en, sv };
