import type { DemoContext } from './demo-context.ts';

export async function seedSuppliers(_context: DemoContext): Promise<void> {}
