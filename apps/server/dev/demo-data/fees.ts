import type { DemoContext } from './demo-context.ts';

export async function seedFees(_context: DemoContext): Promise<void> {}
