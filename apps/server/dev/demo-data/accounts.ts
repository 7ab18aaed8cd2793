export const DEMO_ADMIN_EMAIL = 'admin@example.com';
export const DEMO_RESIDENT_EMAIL = 'alva@example.com';
export const DEMO_CARETAKER_EMAIL = 'jonas@example.com';
export const DEMO_AUDITOR_EMAIL = 'auditor@example.com';
export const DEMO_INSPECTOR_EMAIL = 'inspector@example.com';
