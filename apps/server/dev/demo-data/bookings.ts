import type { DemoContext } from './demo-context.ts';

export async function seedBookings(_context: DemoContext): Promise<void> {}
