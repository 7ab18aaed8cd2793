import {
  encodeRequest,
  type BaseEndpoint,
  type DownloadEndpoint,
  type EndpointInput,
  type JsonEndpoint,
  type UploadEndpoint,
} from '@brf/contract/protocol/endpoint';
import { decodeError, decodeResponse } from '@brf/contract/response';
import { UPLOAD_CONTENT_TYPE } from '@brf/contract/uploads';
import { testServerUrls } from './control-client.ts';

async function readResponse(response: Response) {
  return { status: response.status, body: await response.text() };
}

export function createTestApiClient(token?: string, serverUrl = testServerUrls.serverUrl) {
  function sendRequest(endpoint: BaseEndpoint, input: object, content?: Uint8Array) {
    const { path, json } = encodeRequest(endpoint, input);
    return fetch(`${serverUrl}${path}`, {
      method: endpoint.method,
      headers: {
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...(content && { 'content-type': UPLOAD_CONTENT_TYPE }),
      },
      body: content ? new Uint8Array(content) : JSON.stringify(json),
    });
  }

  return {
    sendRequest,
    async callEndpoint<E extends JsonEndpoint>(endpoint: E, input: EndpointInput<E>) {
      return decodeResponse(endpoint, await readResponse(await sendRequest(endpoint, input)));
    },
    async uploadFile<E extends UploadEndpoint>(
      endpoint: E,
      input: EndpointInput<E>,
      content: Uint8Array | string,
    ) {
      return decodeResponse(
        endpoint,
        await readResponse(await sendRequest(endpoint, input, Buffer.from(content))),
      );
    },
    async downloadFile<E extends DownloadEndpoint>(endpoint: E, input: EndpointInput<E>) {
      const response = await sendRequest(endpoint, input);
      if (!response.ok) {
        throw decodeError(await readResponse(response));
      }
      return { headers: response.headers, content: Buffer.from(await response.arrayBuffer()) };
    },
  };
}
