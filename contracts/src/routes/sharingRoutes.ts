import { z } from 'zod';
import { createPageSchema, idParamsSchema } from '../primitives';
import { shareLinkInputSchema, shareLinkSchema, shareTokenSchema } from '../sharing';
import type { RouteDefinition } from './routeDefinition';

export const SHARING_ROUTES = {
  createShareLink: {
    method: 'post',
    path: '/rides/:id/share-links',
    summary: 'Create or reuse a share link',
    params: idParamsSchema,
    body: shareLinkInputSchema,
    response: shareLinkSchema,
  },
  listShareLinks: {
    method: 'get',
    path: '/rides/:id/share-links',
    summary: 'List the active share links of a ride',
    params: idParamsSchema,
    response: createPageSchema(shareLinkSchema),
  },
  revokeAllShareLinks: {
    method: 'delete',
    path: '/rides/:id/share-links',
    summary: 'Revoke every share link of a ride',
    params: idParamsSchema,
  },
  revokeShareLink: {
    method: 'delete',
    path: '/share-links/:token',
    summary: 'Revoke a share link',
    params: z.object({ token: shareTokenSchema }),
  },
} as const satisfies Record<string, RouteDefinition>;
