import type { DemoContext } from './demo-context.ts';

export async function seedLocks(_context: DemoContext): Promise<void> {}
