import type { Dependencies } from '../../dependencies.ts';

export async function registerMarketplaceJobs(_dependencies: Dependencies): Promise<void> {}
