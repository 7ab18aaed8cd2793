import type { Dependencies } from '../../dependencies.ts';

export async function registerPersonalDataJobs(_dependencies: Dependencies): Promise<void> {}
