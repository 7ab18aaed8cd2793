import type { Dependencies } from '../../dependencies.ts';

export async function registerLocksJobs(_dependencies: Dependencies): Promise<void> {}
