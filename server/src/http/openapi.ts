import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { ProblemSchema } from './problem-schema.js';
import { getSuccessStatus, type Route } from './route.js';
import { createPathSchema, IdempotencyKeySchema, PATH_PARAMETER_PATTERN } from './schemas.js';

function describeRequestBody({ body, multipartBody }: Route) {
  if (body) return { required: true, content: { 'application/json': { schema: body } } };
  if (multipartBody) return { required: true, content: { 'multipart/form-data': { schema: multipartBody } } };
  return undefined;
}

function describeResponseContent({ response, responseContentType }: Route) {
  if (response) return { 'application/json': { schema: response } };
  if (responseContentType) return { [responseContentType]: { schema: z.string() } };
  return undefined;
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path.replace(PATH_PARAMETER_PATTERN, '{$1}'),
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ session: [] }],
    'x-access': route.access,
    request: {
      params: createPathSchema(route.path),
      query: route.query as z.ZodObject | undefined,
      headers: route.acceptsIdempotencyKey
        ? z.object({ 'Idempotency-Key': IdempotencyKeySchema.optional() })
        : undefined,
      body: describeRequestBody(route),
    },
    responses: {
      [getSuccessStatus(route)]: { description: 'Success', content: describeResponseContent(route) },
      default: {
        description: 'Refusal or failure',
        content: { 'application/problem+json': { schema: ProblemSchema } },
      },
    },
  };
}

function assertNoNamedNullable(schema: z.ZodType | undefined): void {
  if (!schema) return;
  z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
    override({ zodSchema }) {
      const id =
        zodSchema instanceof z.ZodNullable ? z.globalRegistry.get(zodSchema.unwrap())?.id : undefined;
      if (id)
        throw new Error(
          `The named schema ${id} is used with .nullable(). Use allowNull from http/schemas.ts.`,
        );
    },
  });
}

export function createOpenApiDocument(routes: readonly Route[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    [route.body, route.response].forEach(assertNoNamedNullable);
    registry.registerPath(describeRoute(route));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Perkade API', version: '1.0.0' },
  });
}
