import type { Dependencies } from '../../dependencies.ts';

export async function registerFeesJobs(_dependencies: Dependencies): Promise<void> {}
