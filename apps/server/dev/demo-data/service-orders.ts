import type { DemoContext } from './demo-context.ts';

export async function seedServiceOrders(_context: DemoContext): Promise<void> {}
