import { ApiError } from '@brf/contract/errors';
import { APP_VERSION_HEADER } from '@brf/contract/protocol/app-version';
import {
  encodeRequest,
  type BaseEndpoint,
  type DownloadEndpoint,
  type EndpointInput,
  type EndpointOutput,
  type JsonEndpoint,
  type UploadEndpoint,
} from '@brf/contract/protocol/endpoint';
import { decodeError, decodeResponse, type TextResponse } from '@brf/contract/response';
import { assertFileSize, UPLOAD_CONTENT_TYPE } from '@brf/contract/uploads';
import ky from 'ky';
import type { Files, LocalFile } from '../device/files.ts';

// Longer than the server's own timeouts for external services, so that its response arrives first.
const REQUEST_TIMEOUT_MS = 30_000;

interface ApiClientOptions {
  serverUrl: string;
  token: string | null;
  files: Files;
  onReachabilityChange: (isReachable: boolean) => void;
  onUnauthenticated: () => void;
  /** Without it, the server accepts the requests of any app version. */
  versionCheck?: { appVersion: string; onUpdateRequired: () => void };
}

async function readResponse(response: Response): Promise<TextResponse> {
  return { status: response.status, body: await response.text() };
}

export class ApiClient {
  readonly #options: ApiClientOptions;
  readonly #headers: Record<string, string>;

  constructor(options: ApiClientOptions) {
    this.#options = options;
    this.#headers = {
      ...(options.token !== null && { authorization: `Bearer ${options.token}` }),
      ...(options.versionCheck && { [APP_VERSION_HEADER]: options.versionCheck.appVersion }),
    };
  }

  async callEndpoint<E extends JsonEndpoint>(
    endpoint: E,
    input: EndpointInput<E>,
  ): Promise<EndpointOutput<E>> {
    const response = await this.#observeResponse(
      this.#sendRequest(endpoint, input).then(readResponse),
    );
    return decodeResponse(endpoint, response);
  }

  async uploadFile<E extends UploadEndpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    file: LocalFile,
    onProgress: (fraction: number) => void = () => {},
  ): Promise<EndpointOutput<E>> {
    assertFileSize(file.sizeBytes, endpoint.maxUploadBytes);
    const headers = { ...this.#headers, 'content-type': UPLOAD_CONTENT_TYPE };
    const response = await this.#observeResponse(
      this.#options.files.uploadFile({
        url: this.getUrl(endpoint, input),
        headers,
        file,
        onProgress,
      }),
    );
    return decodeResponse(endpoint, response);
  }

  async downloadFile<E extends DownloadEndpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    fileName: string,
  ): Promise<LocalFile> {
    const response = await this.#observeResponse(this.#sendRequest(endpoint, input));
    if (!response.ok) {
      throw decodeError(await readResponse(response));
    }
    return this.#options.files.saveResponse(response, fileName);
  }

  getUrl<E extends BaseEndpoint>(endpoint: E, input: EndpointInput<E>): string {
    return this.#options.serverUrl + encodeRequest(endpoint, input).path;
  }

  /** Adds the session token only if `uri` is on the server. */
  getImageSource(uri: string): { uri: string; headers?: Record<string, string> } {
    return uri.startsWith(`${this.#options.serverUrl}/`)
      ? { uri, headers: this.#headers }
      : { uri };
  }

  #sendRequest(endpoint: BaseEndpoint, input: object): Promise<Response> {
    const { path, json } = encodeRequest(endpoint, input);
    return ky(this.#options.serverUrl + path, {
      method: endpoint.method,
      headers: this.#headers,
      json,
      retry: 0,
      timeout: REQUEST_TIMEOUT_MS,
      throwHttpErrors: false,
    });
  }

  /** Reports reachability, an invalid session and a refused app version from the outcome of `request`. */
  async #observeResponse<Result extends { status: number }>(
    request: Promise<Result>,
  ): Promise<Result> {
    const response = await request.catch((cause: unknown) => {
      this.#options.onReachabilityChange(false);
      throw new ApiError('SERVER_UNREACHABLE', {}, { cause });
    });
    this.#options.onReachabilityChange(true);
    if (response.status === 401) {
      this.#options.onUnauthenticated();
    }
    if (response.status === 426) {
      this.#options.versionCheck?.onUpdateRequired();
    }
    return response;
  }
}
