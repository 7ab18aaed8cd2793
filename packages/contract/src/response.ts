import { z } from 'zod';
import { ApiError, errorResponseSchema, isErrorCode } from './errors.ts';
import type { EndpointOutput, JsonEndpoint } from './protocol/endpoint.ts';

export interface TextResponse {
  status: number;
  body: string;
}

function parseBody<Schema extends z.ZodType>(
  schema: Schema,
  { status, body }: TextResponse,
): z.output<Schema> {
  try {
    return z.parse(schema, body === '' ? undefined : JSON.parse(body));
  } catch (cause) {
    throw new ApiError('INVALID_RESPONSE', { status }, { cause });
  }
}

export function decodeError(response: TextResponse): ApiError {
  const { code, details } = parseBody(errorResponseSchema, response);
  return isErrorCode(code)
    ? new ApiError(code, details)
    : new ApiError('UNKNOWN_ERROR', { code }, { status: response.status });
}

/** Returns the validated output, or throws the server's error as an `ApiError`. */
export function decodeResponse<E extends JsonEndpoint>(
  endpoint: E,
  response: TextResponse,
): EndpointOutput<E> {
  if (response.status >= 400) {
    throw decodeError(response);
  }
  return parseBody<E['output']>(endpoint.output, response);
}
