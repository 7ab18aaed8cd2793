import type { DemoContext } from './demo-context.ts';

export async function seedConsumption(_context: DemoContext): Promise<void> {}
