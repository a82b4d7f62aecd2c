import type { RequestListener } from 'node:http';
import { ApiError, idSchema } from '@sameway/contracts';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { PhotoRepository } from '../../ports/AccountRepositories';
import { createApiRouter, type ApiRouterDependencies } from './createApiRouter';
import { createOpenApiDocument } from './createOpenApiDocument';
import { sendError, sendJson } from './sendResponse';

type HttpDependencies = ApiRouterDependencies & {
  photos: PhotoRepository;
  checkDatabase: () => Promise<unknown>;
  publicUrl: string;
  sharePageRouter: RequestHandler;
  /** Receives each request that matches no API route, before the security headers are set. */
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

/** Serves everything except the routes in `ROUTES`. */
const createExpressApp = (dependencies: HttpDependencies): Express => {
  const { rateLimiter, readAddressKey, logger } = dependencies;
  let openApiDocument: object | undefined;

  const limitByAddress: RequestHandler = async (request, _response, next) => {
    await rateLimiter.consume('publicRequestsPerAddress', readAddressKey(request));
    next();
  };

  const handleError: ErrorRequestHandler = (error, _request, response, next) => {
    if (response.headersSent) next(error);
    else sendError(response, error, 'http', logger);
  };

  const app = express().disable('etag');
  for (const handler of dependencies.middleware) app.use(handler);
  app.use(helmet());
  app.get('/health', async (_request, response) => {
    await dependencies.checkDatabase();
    sendJson(response, 200, JSON.stringify({ status: 'ok' }));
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

/**
 * API requests bypass the Express application. It replaces the prototypes of each request and response,
 * which with helmet and `response.json` more than triples the CPU time of a small request.
 */
export const createRequestListener = (dependencies: HttpDependencies): RequestListener => {
  const apiRouter = createApiRouter(dependencies);
  const app = createExpressApp(dependencies);
  return (request, response) =>
    apiRouter(request, response, (error) => {
      if (error) sendError(response, error, 'http', dependencies.logger);
      else app(request, response);
    });
};
