const en = {
  members: 'Members and roles',
  noMembers: 'No members yet',
  noMembersHint: 'Invite the households under Apartments.',
  memberOptions: 'Manage {{name}}',
  grantAdmin: 'Make admin',
  grantAdminQuestion: 'Give {{name}} access to the whole admin area?',
  revokeAdmin: 'Remove admin role',
  revokeAdminQuestion: 'Remove the admin role from {{name}}?',
  revokeExternalAdminQuestion:
    '{{name}} has no apartment and will leave the association. Continue?',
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
  grantAdmin: 'Gör till administratör',
  grantAdminQuestion: 'Ska {{name}} få tillgång till alla styrelsens verktyg?',
  revokeAdmin: 'Ta bort administratörsrollen',
  revokeAdminQuestion: 'Ska {{name}} sluta vara administratör?',
  revokeExternalAdminQuestion:
    '{{name}} har ingen lägenhet och lämnar då föreningen. Vill du fortsätta?',
  leave: 'Lämna hushållet',
  leaveMessage: 'Du behåller bara fakturor och kvitton. Dina annonser och gästnycklar upphör.',
  leaveQuestion: 'Vill du lämna hushållet?',
  removeMember: 'Ta bort från hushållet',
  removeMemberQuestion: 'Vill du ta bort {{name}} från hushållet? Hushållet får besked.',
};

export const membershipsTranslations = { en, sv };
