import type { z } from 'zod';

export type RouteDefinition = {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path such as `/rides/:id`. */
  path: string;
  summary: string;
  /** A public route takes no access token. */
  isPublic?: true;
  /** The request body is the bytes of an image, with an `image/*` content type. */
  hasImageBody?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without a response schema, the route answers 204. */
  response?: z.ZodType;
};
