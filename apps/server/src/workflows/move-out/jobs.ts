import type { Dependencies } from '../../dependencies.ts';

export async function registerMoveOutJobs(_dependencies: Dependencies): Promise<void> {}
