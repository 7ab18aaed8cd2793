import type { Dependencies } from '../../dependencies.ts';

export async function registerBookingsJobs(_dependencies: Dependencies): Promise<void> {}
