import type { Dependencies } from '../../dependencies.ts';

export async function registerSuppliersJobs(_dependencies: Dependencies): Promise<void> {}
