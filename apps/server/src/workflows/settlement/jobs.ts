import type { Dependencies } from '../../dependencies.ts';

export async function registerSettlementJobs(_dependencies: Dependencies): Promise<void> {}
