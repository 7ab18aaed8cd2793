import type { Dependencies } from '../../dependencies.ts';

export async function registerNotificationsJobs(_dependencies: Dependencies): Promise<void> {}
