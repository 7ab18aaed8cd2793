import type { DemoContext } from './demo-context.ts';

export async function seedDocuments(_context: DemoContext): Promise<void> {}
