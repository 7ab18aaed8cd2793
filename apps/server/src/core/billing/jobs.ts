import type { Dependencies } from '../../dependencies.ts';

export async function registerBillingJobs(_dependencies: Dependencies): Promise<void> {}
