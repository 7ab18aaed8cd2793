import type { z } from 'zod';
import type { Access } from './access.ts';
import type { Topic } from './changes.ts';
import type { ModuleName } from './module-names.ts';

export interface BaseEndpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: `/v1/${string}`;
  access: Access;
  /** The server refuses the endpoint while this module is disabled. */
  module?: ModuleName;
  /** For GET, the topics that outdate the response. Otherwise, the topics that the request changes. */
  topics?: readonly Topic[];
  /** Path parameters, plus the query string or the JSON body. */
  input: z.ZodObject;
}

export interface JsonEndpoint extends BaseEndpoint {
  output: z.ZodType;
  /** Marks bulk work, of which the server runs little at a time. Searches and files need no mark. */
  isHeavy?: true;
}

/** The request body is the bytes of one file. */
export interface UploadEndpoint extends JsonEndpoint {
  maxUploadBytes: number;
}

/** The response body is the bytes of one file. */
export interface DownloadEndpoint extends BaseEndpoint {
  output: 'file';
}

export type Endpoint = JsonEndpoint | UploadEndpoint | DownloadEndpoint;

/** The input as a client passes it. */
export type EndpointInput<E extends BaseEndpoint> = z.input<E['input']>;
/** The input as a use case receives it. */
export type ParsedInput<E extends BaseEndpoint> = z.output<E['input']>;
/** The output as a use case returns it. Timestamps may be `Date` objects. */
export type EndpointResult<E extends JsonEndpoint> = z.input<E['output']>;
/** The output as a client receives it. */
export type EndpointOutput<E extends JsonEndpoint> = z.output<E['output']>;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export function hasJsonBody(endpoint: BaseEndpoint): boolean {
  return (
    (endpoint.method === 'POST' || endpoint.method === 'PUT') && !('maxUploadBytes' in endpoint)
  );
}

export function isPathParameter(endpoint: BaseEndpoint, name: string): boolean {
  return endpoint.path.split('/').includes(`:${name}`);
}

export interface EncodedRequest {
  /** The path with its query string. */
  path: string;
  json?: object;
}

export function encodeRequest(endpoint: BaseEndpoint, input: object): EncodedRequest {
  const values = new Map<string, unknown>(Object.entries(input));
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(values.get(name))),
  );
  const otherEntries = [...values].filter(
    ([name, value]) => value !== undefined && !isPathParameter(endpoint, name),
  );
  if (hasJsonBody(endpoint)) {
    return { path, json: Object.fromEntries(otherEntries) };
  }
  const queryString = otherEntries
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { path: queryString === '' ? path : `${path}?${queryString}` };
}
