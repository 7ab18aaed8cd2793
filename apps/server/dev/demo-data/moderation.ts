import type { DemoContext } from './demo-context.ts';

export async function seedModeration(_context: DemoContext): Promise<void> {}
