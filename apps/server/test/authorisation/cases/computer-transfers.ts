import * as transfers from '@brf/contract/core/computer-transfers';
import { createTestComputerUpload } from '../../factories/computer-transfers.ts';
import { defineCase } from '../authorisation-case.ts';

const transferCase = {
  access: 'user',
  isPrivate: true,
  createInput: createTestComputerUpload,
} as const;

export const cases = [
  defineCase(transfers.createComputerTransferEndpoint, { access: 'user' }),
  defineCase(transfers.getComputerTransferEndpoint, transferCase),
  defineCase(transfers.downloadComputerUploadEndpoint, transferCase),
  defineCase(transfers.deleteComputerTransferEndpoint, transferCase),
];
