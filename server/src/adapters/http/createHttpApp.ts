import { ApiError, idSchema } from '@sameway/contracts';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { PhotoRepository } from '../../ports/AccountRepositories';
import { getAddressKey } from '../rateLimit/createRateLimiter';
import { createApiRouter, type ApiRouterDependencies } from './createApiRouter';
import { createOpenApiDocument } from './createOpenApiDocument';
import { sendError } from './sendError';

type HttpAppDependencies = ApiRouterDependencies & {
  photos: PhotoRepository;
  checkDatabase: () => Promise<unknown>;
  publicUrl: string;
  trustedProxies: string[];
  sharePageRouter: RequestHandler;
  /** Runs before every route and security header. */
  middleware: RequestHandler[];
};

const createPhotoHandler =
  (photos: PhotoRepository): RequestHandler =>
  async (request, response) => {
    const id = idSchema.safeParse(request.params.id);
    const jpeg = id.success ? await photos.findJpeg(id.data) : null;
    if (jpeg === null) throw new ApiError('not_found', 'The photo does not exist');
    // `private` keeps a deleted photo out of shared caches. A replacement has a new URL.
    response
      .set({ 'Cache-Control': 'private, max-age=86400, immutable', 'X-Robots-Tag': 'noindex' })
      .type('jpeg')
      .send(jpeg);
  };

export const createHttpApp = (dependencies: HttpAppDependencies): Express => {
  const { rateLimiter, logger } = dependencies;
  let openApiDocument: object | undefined;

  const limitByAddress: RequestHandler = async (request, _response, next) => {
    await rateLimiter.consume('publicRequestsPerAddress', getAddressKey(request.ip ?? ''));
    next();
  };

  const handleError: ErrorRequestHandler = (error, _request, response, next) => {
    if (response.headersSent) next(error);
    else sendError(response, error, 'http', logger);
  };

  const app = express().set('trust proxy', dependencies.trustedProxies).disable('etag');
  for (const handler of dependencies.middleware) app.use(handler);
  app.use(helmet());
  app.use(createApiRouter(dependencies));
  app.get('/health', async (_request, response) => {
    await dependencies.checkDatabase();
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });
  app.use(limitByAddress);
  app.use(dependencies.sharePageRouter);
  app.get('/photos/:id', createPhotoHandler(dependencies.photos));
  app.get('/openapi.json', (_request, response) => {
    response.json((openApiDocument ??= createOpenApiDocument(dependencies.publicUrl)));
  });
  app.use((request) => {
    throw new ApiError('not_found', `No ${request.method} route has this path`);
  });
  return app.use(handleError);
};
