import type { DemoContext } from './demo-context.ts';

export async function seedMarketplace(_context: DemoContext): Promise<void> {}
