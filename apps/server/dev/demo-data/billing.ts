import type { DemoContext } from './demo-context.ts';

export async function seedBilling(_context: DemoContext): Promise<void> {}
