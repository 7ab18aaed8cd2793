import { errorResponseSchema } from '@brf/contract/errors';
import { hasJsonBody, isPathParameter, type Endpoint } from '@brf/contract/protocol/endpoint';
import { UPLOAD_CONTENT_TYPE } from '@brf/contract/uploads';
import { z } from 'zod';

function convertSchema(schema: z.ZodType, io: 'input' | 'output'): object {
  return z.toJSONSchema(schema, { io, unrepresentable: 'any' });
}

function describeJsonContent(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: convertSchema(schema, io) } };
}

function describeSuccess({ output }: Endpoint): object {
  if (output === 'file') {
    return { 200: { description: 'File', content: { '*/*': {} } } };
  }
  if (output instanceof z.ZodVoid) {
    return { 204: { description: 'No content' } };
  }
  return { 200: { description: 'Success', content: describeJsonContent(output, 'output') } };
}

function describeRequestBody(
  endpoint: Endpoint,
  fields: [string, z.ZodType][],
): object | undefined {
  if ('maxUploadBytes' in endpoint) {
    return {
      description: `At most ${endpoint.maxUploadBytes} bytes`,
      content: { [UPLOAD_CONTENT_TYPE]: {} },
    };
  }
  const bodySchema = z.object(
    Object.fromEntries(fields.filter(([name]) => !isPathParameter(endpoint, name))),
  );
  return hasJsonBody(endpoint) ? { content: describeJsonContent(bodySchema, 'input') } : undefined;
}

function describeOperation(endpoint: Endpoint): object {
  const fields = Object.entries<z.ZodType>(endpoint.input.shape);
  return {
    description: `Access: ${endpoint.access}. Module: ${endpoint.module ?? 'none'}.`,
    security: endpoint.access === 'public' ? [] : [{ session: [] }],
    parameters: fields
      .filter(([name]) => isPathParameter(endpoint, name) || !hasJsonBody(endpoint))
      .map(([name, schema]) => ({
        name,
        in: isPathParameter(endpoint, name) ? 'path' : 'query',
        required: !schema.safeParse(undefined).success,
        schema: convertSchema(schema, 'input'),
      })),
    requestBody: describeRequestBody(endpoint, fields),
    responses: {
      ...describeSuccess(endpoint),
      default: {
        description: 'Error',
        content: describeJsonContent(errorResponseSchema, 'output'),
      },
    },
  };
}

export function createOpenApiDocument(endpoints: Endpoint[]): object {
  const paths: Record<string, object> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: describeOperation(endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Housing Association Community', version: '1' },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}
