import type { DemoContext } from './demo-context.ts';

export async function seedContacts(_context: DemoContext): Promise<void> {}
