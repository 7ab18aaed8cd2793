import type { DemoContext } from './demo-context.ts';

export async function seedGym(_context: DemoContext): Promise<void> {}
