import type { Dependencies } from '../../dependencies.ts';

export async function registerServiceOrdersJobs(_dependencies: Dependencies): Promise<void> {}
