import type { DemoContext } from './demo-context.ts';

export async function seedFaults(_context: DemoContext): Promise<void> {}
