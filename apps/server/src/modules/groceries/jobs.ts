import type { Dependencies } from '../../dependencies.ts';

export async function registerGroceriesJobs(_dependencies: Dependencies): Promise<void> {}
