import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { errorBodySchema, ROUTES, type RouteDefinition } from '@sameway/contracts';
import { z } from 'zod';

const errorResponseSchema = z.object({ error: errorBodySchema }).meta({ id: 'ErrorResponse' });

const toJsonContent = (schema: z.ZodType): { content: Record<string, { schema: z.ZodType }> } => ({
  content: { 'application/json': { schema } },
});

const toRouteConfig = (name: string, route: RouteDefinition): RouteConfig => ({
  operationId: name,
  method: route.method,
  path: route.path.replace(/:(\w+)/g, '{$1}'),
  summary: route.summary,
  security: route.isPublic ? [] : [{ accessToken: [] }],
  request: {
    params: route.params,
    query: route.query,
    body: route.hasImageBody
      ? { content: { 'image/*': { schema: { type: 'string', format: 'binary' } } } }
      : route.body && toJsonContent(route.body),
  },
  responses: {
    ...(route.response
      ? { 200: { description: 'Success', ...toJsonContent(route.response) } }
      : { 204: { description: 'Success' } }),
    default: { description: 'Refusal or failure', ...toJsonContent(errorResponseSchema) },
  },
});

export const createOpenApiDocument = (publicUrl: string): object => {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  for (const [name, route] of Object.entries(ROUTES)) registry.registerPath(toRouteConfig(name, route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Sameway API', version: '1.0.0' },
    servers: [{ url: publicUrl }],
  });
};
