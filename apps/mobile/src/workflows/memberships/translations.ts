const en = {
  members: 'Members and roles',
  noMembers: 'No members yet',
  noMembersHint: 'Invite the households under Apartments.',
  memberOptions: 'Manage {{name}}',
  changeRole: 'Change role',
  role: 'Role',
  noOffice: 'No role',
  roleHints: {
    resident: 'No access to the board’s tools.',
    admin: 'Everything, including roles and features.',
    treasurer: 'Everything except roles and features.',
    board_member: 'Everything except finance, roles and features.',
    auditor:
      'Reads finance, the registers, the board’s documents and the audit log. Changes nothing.',
  },
  hasEndDate: 'The role has an end date',
  endDate: 'First day without the role',
  roleEnds: 'Ends {{date}}',
  externalHint: 'Has no apartment, and leaves the association when the role ends',
  notSignedIn: 'Has not signed in yet',
  appoint: 'Appoint from outside',
  appointHint:
    'For an auditor or a board member who does not live in the association. They get an e-mail that explains how to sign in.',
  sendAppointment: 'Appoint',
  leave: 'Leave the household',
  leaveMessage:
    'You keep only your invoices and receipts. Your listings and your guests’ access end.',
  leaveQuestion: 'Leave the household?',
  removeMember: 'Remove from the household',
  removeMemberQuestion: 'Remove {{name}} from the household? The household is told.',
};

const sv: typeof en = {
  members: 'Medlemmar och roller',
  noMembers: 'Inga medlemmar än',
  noMembersHint: 'Bjud in hushållen under Lägenheter.',
  memberOptions: 'Hantera {{name}}',
  changeRole: 'Ändra roll',
  role: 'Roll',
  noOffice: 'Ingen roll',
  roleHints: {
    resident: 'Ingen tillgång till styrelsens verktyg.',
    admin: 'Allt, även roller och funktioner.',
    treasurer: 'Allt utom roller och funktioner.',
    board_member: 'Allt utom ekonomi, roller och funktioner.',
    auditor:
      'Läser ekonomin, förteckningarna, styrelsens dokument och händelseloggen. Ändrar inget.',
  },
  hasEndDate: 'Rollen har ett slutdatum',
  endDate: 'Första dagen utan rollen',
  roleEnds: 'Upphör {{date}}',
  externalHint: 'Har ingen lägenhet och lämnar föreningen när rollen upphör',
  notSignedIn: 'Har inte loggat in än',
  appoint: 'Utse någon utifrån',
  appointHint:
    'För en revisor eller ledamot som inte bor i föreningen. Personen får ett mejl om hur man loggar in.',
  sendAppointment: 'Utse',
  leave: 'Lämna hushållet',
  leaveMessage: 'Du behåller bara fakturor och kvitton. Dina annonser och gästnycklar upphör.',
  leaveQuestion: 'Vill du lämna hushållet?',
  removeMember: 'Ta bort från hushållet',
  removeMemberQuestion: 'Vill du ta bort {{name}} från hushållet? Hushållet får besked.',
};

export const membershipsTranslations = { en, sv };
