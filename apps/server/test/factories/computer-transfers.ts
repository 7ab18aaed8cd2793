import {
  createComputerTransferEndpoint,
  describeFileRequest,
} from '@brf/contract/core/computer-transfers';
import { importApartmentsEndpoint } from '@brf/contract/core/households';
import type { BaseEndpoint } from '@brf/contract/protocol/endpoint';
import { testServerUrls } from '../clients/control-client.ts';
import type { TestUser } from './members.ts';

const BOUNDARY = 'test-boundary';
export const TEST_REGISTER = 'Lägenhetsnummer\n1001\n1002';

export async function createTestComputerTransfer(
  { apiClient }: TestUser,
  endpoint: BaseEndpoint = importApartmentsEndpoint,
  input: object = {},
) {
  const { id, code } = await apiClient.callEndpoint(
    createComputerTransferEndpoint,
    describeFileRequest(endpoint, input),
  );
  return { transferId: id, code };
}

/** The body is written as text, because React Native's FormData in the app's tests accepts no Blob. */
export function uploadFromComputer(code: string, content = TEST_REGISTER) {
  return fetch(`${testServerUrls.serverUrl}/pc/upload`, {
    method: 'POST',
    headers: {
      'content-type': `multipart/form-data; boundary=${BOUNDARY}`,
      'accept-language': 'en',
    },
    body: [
      `--${BOUNDARY}\r\ncontent-disposition: form-data; name="code"\r\n\r\n${code}`,
      `--${BOUNDARY}\r\ncontent-disposition: form-data; name="file"; filename="lägenheter.csv"\r\n\r\n${content}`,
      `--${BOUNDARY}--`,
    ].join('\r\n'),
  });
}

export async function createTestComputerUpload(officer: TestUser) {
  const transfer = await createTestComputerTransfer(officer);
  await uploadFromComputer(transfer.code);
  return transfer;
}
