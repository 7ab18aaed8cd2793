import type { Dependencies } from '../../dependencies.ts';
import { deleteComputerUploadJob } from './redeem-code.ts';

export async function registerComputerTransfersJobs({
  jobQueue,
  fileStorage,
}: Dependencies): Promise<void> {
  await jobQueue.registerJob(deleteComputerUploadJob, ({ fileKey }) =>
    fileStorage.deleteFile(fileKey),
  );
}
