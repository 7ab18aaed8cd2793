import type { DemoContext } from './demo-context.ts';

export async function seedGroceries(_context: DemoContext): Promise<void> {}
