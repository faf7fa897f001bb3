import { errorBodySchema } from '@sunberth/core/api/errors';
import type { Route } from '@sunberth/core/api/route';
import { z } from 'zod';
import manifest from '../package.json';
import { loadDeclaredRoutes } from './declaredRoutes';

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io });
  return rest;
}

const json = (schema: object) => ({ 'application/json': { schema } });

function describeParameters(place: 'path' | 'query', schema: z.ZodType | undefined) {
  if (!schema) return [];
  const { properties = {}, required = [] } = toJsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function describeSuccess({ response, produces }: Route) {
  if (response)
    return { 200: { description: 'OK', content: json(toJsonSchema(response, 'output')) } };
  if (produces) return { 200: { description: 'OK', content: { [produces]: {} } } };
  return { 204: { description: 'Done' } };
}

const describeOperation = (operationId: string, route: Route) => ({
  operationId,
  summary: route.summary,
  security: route.access === 'public' ? [] : [{ [route.access]: [] }],
  parameters: [
    ...describeParameters('path', route.params),
    ...describeParameters('query', route.query),
  ],
  requestBody: route.body && { required: true, content: json(toJsonSchema(route.body, 'input')) },
  responses: { ...describeSuccess(route), default: { $ref: '#/components/responses/error' } },
});

export async function describeApi() {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of await loadDeclaredRoutes()) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(name, route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Sunberth', version: manifest.version },
    paths,
    components: {
      responses: {
        error: { description: 'Refused', content: json(toJsonSchema(errorBodySchema, 'output')) },
      },
      securitySchemes: {
        user: { type: 'http', scheme: 'bearer', description: 'An access token from signing in' },
        unit: { type: 'http', scheme: 'bearer', description: 'The unit’s own secret' },
      },
    },
  };
}
