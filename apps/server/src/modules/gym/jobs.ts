import type { Dependencies } from '../../dependencies.ts';

export async function registerGymJobs(_dependencies: Dependencies): Promise<void> {}
