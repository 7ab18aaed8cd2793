import type { DemoContext } from './demo-context.ts';

export async function seedAccounting(_context: DemoContext): Promise<void> {}
